import {useState} from 'react';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {strings} from '../../strings';
import {ColumnSheet, getColumnTitle} from './ColumnSheet';

function describeColumns(columns) {
  const {allMatched, formatIgnored} = strings.clientImport.columns;
  const ignoredTitles = columns.filter(column => !column.field).map(getColumnTitle);
  return ignoredTitles.length > 0 ? formatIgnored(ignoredTitles) : allMatched;
}

/** The chosen file and, for CSV, its column matching. */
export function SourceCard({source, columns, onChangeFile, onMatchColumn}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {fileName, table, contacts} = source;
  const {change, formatRowCount, formatContactCount, contactFields} = strings.clientImport.source;
  return (
    <>
      <ListCard>
        <ListRow
          icon="file-document-outline"
          description={fileName}
          title={table ? formatRowCount(table.rows.length) : formatContactCount(contacts.length)}
          trailing={
            <Text variant="bodyStrong" color="primary">
              {change}
            </Text>
          }
          onPress={onChangeFile}
        />
        {contacts && <ListRow icon="contacts-outline" {...contactFields} />}
        {table && (
          <ListRow
            icon="table-large"
            title={strings.clientImport.columns.title}
            description={describeColumns(columns)}
            hasChevron
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ListCard>
      {table && (
        <ColumnSheet
          isVisible={isSheetVisible}
          columns={columns}
          onMatchColumn={onMatchColumn}
          onDismiss={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
