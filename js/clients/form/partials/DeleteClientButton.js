import {useState} from 'react';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useClientRecords, useIsFirstSync, useUser} from '../../../context';
import {strings} from '../../../strings';

function countRecords({lashSets, patchTests, photosBySetId, formPhotos}) {
  return {
    setCount: lashSets.length,
    photoCount: [...photosBySetId.values()].flat().length + formPhotos.length,
    patchTestCount: patchTests.length,
  };
}

/**
 * Asks before deleting, says what would be lost, and offers to archive instead.
 *
 * @param {{client: import('../../../Types').Client, onDelete: () => void, onArchive: () => void}} props
 */
export function DeleteClientButton({client, onDelete, onArchive}) {
  const {isPro} = useUser();
  const records = useClientRecords(client.id);
  const isHistoryKnown = !useIsFirstSync() && records.status === 'ready';
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {deletion} = strings.clients;
  const message = isHistoryKnown ? deletion.formatMessage(countRecords(records)) : deletion.uncountedMessage;

  function closeSheet() {
    setIsSheetVisible(false);
  }

  function selectAction(runAction) {
    closeSheet();
    runAction();
  }

  return (
    <>
      <Button
        label={deletion.action}
        icon="trash-can-outline"
        variant="destructiveText"
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={deletion.formatTitle(client.name)}
        icon="trash-can-outline"
        tone="error"
        onDismiss={closeSheet}>
        <Text color="onSurfaceVariant">{message}</Text>
        <Button label={deletion.action} variant="destructive" onPress={() => selectAction(onDelete)} />
        {!client.isArchived && (
          <>
            <Button
              label={deletion.archive}
              icon="archive-outline"
              variant="tonal"
              onPress={() => selectAction(onArchive)}
            />
            <Text variant="caption" color="onSurfaceVariant" isCentered>
              {isPro ? deletion.archiveHint : deletion.freeArchiveHint}
            </Text>
          </>
        )}
        <Button label={deletion.cancel} variant="text" isCompact onPress={closeSheet} />
      </Sheet>
    </>
  );
}
