import {useEntrySelection} from '../useEntrySelection';
import {useImportPlan} from '../useImportPlan';
import {EntryList} from './EntryList';
import {ImportFooter} from './ImportFooter';
import {ImportProgress} from './ImportProgress';
import {ImportResult} from './ImportResult';
import {PlanNotices} from './PlanNotices';
import {SourceCard} from './SourceCard';

/** Shows what a file would add, and saves it once the user confirms. */
export function ImportPreview({source, onChangeFile}) {
  const {plan, columns, matchColumn, saveState, saveEntries} = useImportPlan(source);
  const selection = useEntrySelection(plan.additions);

  if (saveState.status === 'saving') {
    return <ImportProgress savedCount={saveState.savedCount} totalCount={saveState.clients.length} />;
  }
  if (saveState.status === 'saved') {
    return <ImportResult clients={saveState.clients} />;
  }
  return (
    <>
      <EntryList plan={plan} selection={selection} isTable={Boolean(source.table)}>
        <SourceCard source={source} columns={columns} onChangeFile={onChangeFile} onMatchColumn={matchColumn} />
        <PlanNotices plan={plan} columns={columns} selection={selection} />
      </EntryList>
      <ImportFooter
        additionCount={plan.additions.length}
        selection={selection}
        saveState={saveState}
        onConfirm={() => saveEntries([...selection.selectedEntries])}
      />
    </>
  );
}
