import {useFreeLimits} from '../../billing/useFreeLimits';
import {Button} from '../../components/Button';
import {Footer} from '../../components/Footer';
import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {Notice} from '../../components/Notice';
import {strings} from '../../strings';

function getConfirmLabel(additionCount, selectedCount) {
  const {nothingToAdd, noSelection, formatConfirm} = strings.clientImport;
  if (additionCount === 0) {
    return nothingToAdd;
  }
  return selectedCount === 0 ? noSelection : formatConfirm(selectedCount);
}

export function ImportFooter({additionCount, selection, saveState, onConfirm}) {
  const {checkClientLimit} = useFreeLimits();
  const {limit, saving} = strings.clientImport;
  const selectedCount = selection.selectedEntries.size;
  return (
    <Footer>
      {saveState.status === 'failed' && (
        <Notice
          title={saveState.savedCount > 0 ? saving.formatPartialFailure(saveState.savedCount) : undefined}
          message={getSaveErrorMessage(saveState.error)}
        />
      )}
      {selection.isLimited && selection.remainingClientCount === 0 ? (
        <Button label={limit.getPro} onPress={checkClientLimit} />
      ) : (
        <Button
          label={getConfirmLabel(additionCount, selectedCount)}
          isDisabled={selectedCount === 0}
          onPress={onConfirm}
        />
      )}
    </Footer>
  );
}
