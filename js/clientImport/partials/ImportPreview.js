import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useFreeLimits} from '../../billing/useFreeLimits';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Footer} from '../../components/Footer';
import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {Notice} from '../../components/Notice';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {formatLongDate} from '../../domain/dates';
import {strings} from '../../strings';
import {SPACING} from '../../theme';
import {parseDate} from '../file/importDates';
import {useImportPlan} from '../useImportPlan';
import {useImportWrites} from '../useImportWrites';
import {getColumnTitle} from './ColumnSheet';
import {EntryList} from './EntryList';
import {ImportProgress, ImportResult} from './ImportStatus';
import {SourceCard} from './SourceCard';

const DATE_ORDERS = ['dayFirst', 'monthFirst'];
const NAME_FIELDS = ['name', 'firstName', 'lastName'];

/** Asks how to read a column whose values do not settle the order of day and month. */
function DateOrderCard({column, onChange}) {
  const {formatQuestion, formatScope} = strings.clientImport.dateOrder;
  const question = formatQuestion(column.ambiguousDate);
  const options = DATE_ORDERS.map(value => ({value, label: formatLongDate(parseDate(column.ambiguousDate, value))}));
  return (
    <Card style={styles.dateOrderCard}>
      <Text variant="bodyStrong">{question}</Text>
      <SegmentedControl label={question} options={options} value={column.dateOrder} onChange={onChange} />
      <Text variant="caption" color="onSurfaceVariant">
        {formatScope(getColumnTitle(column))}
      </Text>
    </Card>
  );
}

function LimitNotice({additionCount, remainingClientCount}) {
  const navigation = useNavigation();
  const {limit} = strings.clientImport;
  const canSelect = remainingClientCount > 0;
  return (
    <Notice
      tone="primary"
      icon="star-four-points-outline"
      title={limit.formatRemaining(remainingClientCount)}
      message={canSelect ? limit.formatChoice(additionCount) : limit.formatUpgrade(additionCount)}
      action={canSelect ? {label: limit.getPro, onPress: () => navigation.navigate('Paywall', {})} : undefined}
    />
  );
}

/** What the user has to decide or fix before confirming. */
function PlanNotices({plan, columns, selection}) {
  const isNameColumnMissing = columns.length > 0 && columns.every(column => !NAME_FIELDS.includes(column.field));
  const unrecordedAllergyCount = plan.duplicates.filter(entry => entry.duplicate.hasUnrecordedAllergy).length;
  return (
    <>
      {isNameColumnMissing && <Notice tone="warning" message={strings.clientImport.columns.missingName} />}
      {unrecordedAllergyCount > 0 && (
        <Notice icon="alert" message={strings.clientImport.entries.formatUnrecordedAllergies(unrecordedAllergyCount)} />
      )}
      {selection.isLimited && (
        <LimitNotice additionCount={plan.additions.length} remainingClientCount={selection.remainingClientCount} />
      )}
    </>
  );
}

function getConfirmLabel({additionCount, selectedCount, isDateOrderMissing}) {
  const {nothingToAdd, noSelection, formatConfirm, dateOrder} = strings.clientImport;
  if (additionCount === 0) {
    return nothingToAdd;
  }
  if (isDateOrderMissing) {
    return dateOrder.missing;
  }
  return selectedCount === 0 ? noSelection : formatConfirm(selectedCount);
}

function ImportFooter({additionCount, selection, writeState, isDateOrderMissing, onConfirm}) {
  const {checkClientLimit} = useFreeLimits();
  const {limit, saving} = strings.clientImport;
  const selectedCount = selection.selectedEntries.size;
  return (
    <Footer>
      {writeState.error && (
        <Notice
          isPinned
          title={writeState.clients.length > 0 ? saving.formatPartialFailure(writeState.clients.length) : undefined}
          message={getSaveErrorMessage(writeState.error)}
        />
      )}
      {selection.isLimited && selection.remainingClientCount === 0 ? (
        <Button label={limit.getPro} onPress={checkClientLimit} />
      ) : (
        <Button
          label={getConfirmLabel({additionCount, selectedCount, isDateOrderMissing})}
          isDisabled={selectedCount === 0 || isDateOrderMissing}
          onPress={onConfirm}
        />
      )}
    </Footer>
  );
}

/** Shows what a file would add, and saves it once the user confirms. */
export function ImportPreview({source, onChangeFile}) {
  const {writeState, saveEntries, undoEntries} = useImportWrites();
  const isPreview = writeState.status === 'preview';
  const {plan, selection, columns, ambiguousColumns, updateColumn, choices} = useImportPlan(source, {
    isPaused: !isPreview,
  });

  function applyFlagChoice(entry) {
    return choices.unflaggedNumbers.has(entry.number)
      ? {...entry, fields: {...entry.fields, hasAllergy: false}}
      : entry;
  }

  if (writeState.progress) {
    return <ImportProgress status={writeState.status} {...writeState.progress} />;
  }
  if (!isPreview) {
    return <ImportResult writeState={writeState} onUndo={undoEntries} />;
  }
  return (
    <>
      <EntryList plan={plan} selection={selection} choices={choices} isTable={Boolean(source.table)}>
        <SourceCard
          source={source}
          columns={columns}
          onChangeFile={onChangeFile}
          onMatchColumn={(columnIndex, field) => updateColumn(columnIndex, {field})}
        />
        {ambiguousColumns.map(column => (
          <DateOrderCard
            key={column.index}
            column={column}
            onChange={dateOrder => updateColumn(column.index, {dateOrder})}
          />
        ))}
        <PlanNotices plan={plan} columns={columns} selection={selection} />
      </EntryList>
      <ImportFooter
        additionCount={plan.additions.length}
        selection={selection}
        writeState={writeState}
        isDateOrderMissing={ambiguousColumns.some(column => !column.dateOrder)}
        onConfirm={() => saveEntries([...selection.selectedEntries].map(applyFlagChoice))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  dateOrderCard: {gap: SPACING.sm},
});
