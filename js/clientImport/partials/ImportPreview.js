import {useEntrySelection} from '../useEntrySelection';
import {useImportPlan} from '../useImportPlan';
import {useImportWrites} from '../useImportWrites';
import {DateOrderCard} from './DateOrderCard';
import {EntryList} from './EntryList';
import {ImportFooter} from './ImportFooter';
import {ImportProgress} from './ImportProgress';
import {ImportResult} from './ImportResult';
import {PlanNotices} from './PlanNotices';
import {SourceCard} from './SourceCard';

/** Shows what a file would add, and saves it once the user confirms. */
export function ImportPreview({source, onChangeFile}) {
  const {writeState, saveEntries, undoEntries} = useImportWrites();
  const isPreview = writeState.status === 'preview';
  const {plan, columns, ambiguousColumns, updateColumn, choices} = useImportPlan(source, {isPaused: !isPreview});
  const selection = useEntrySelection(plan.additions);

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
