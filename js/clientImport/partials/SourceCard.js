import {useState} from 'react';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {strings} from '../../strings';
import {MAX_BAR_FONT_SCALE} from '../../theme';
import {ColumnSheet, getColumnTitle} from './ColumnSheet';

function describeOmissions(omittedTitles) {
  const {allMatched, formatIgnored} = strings.clientImport.columns;
  return omittedTitles.length > 0 ? formatIgnored(omittedTitles) : allMatched;
}

/** The chosen file, what is left out of it, and a table's column matching. */
export function SourceCard({source, columns, onChangeFile, onMatchColumn}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {fileName, table, sheetName, otherSheetNames = [], contacts, omittedTitles} = source;
  const {change, formatRowCount, formatContactCount, formatSheet, formatOtherSheets, contactFields} =
    strings.clientImport.source;
  return (
    <>
      <ListCard>
        <ListRow
          icon="file-document-outline"
          description={fileName}
          title={table ? formatRowCount(table.rows.length) : formatContactCount(contacts.length)}
          trailing={
            <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {change}
            </Text>
          }
          onPress={onChangeFile}
        />
        {otherSheetNames.length > 0 && (
          <ListRow
            icon="microsoft-excel"
            title={formatSheet(sheetName)}
            description={formatOtherSheets(otherSheetNames)}
          />
        )}
        {contacts && (
          <ListRow icon="contacts-outline" title={contactFields} description={describeOmissions(omittedTitles)} />
        )}
        {table && (
          <ListRow
            icon="table-large"
            title={strings.clientImport.columns.title}
            description={describeOmissions(columns.filter(column => !column.field).map(getColumnTitle))}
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
