import {useFreeLimits} from '../../billing/useFreeLimits';
import {Button} from '../../components/Button';
import {Footer} from '../../components/Footer';
import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {Notice} from '../../components/Notice';
import {strings} from '../../strings';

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

export function ImportFooter({additionCount, selection, writeState, isDateOrderMissing, onConfirm}) {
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
