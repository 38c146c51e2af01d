import {useState} from 'react';
import {useConfirmation} from '../../components/ConfirmationProvider';
import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {MenuSheet} from '../../components/MenuSheet';
import {useToast} from '../../components/ToastProvider';
import {useAccount} from '../../context';
import {strings} from '../../strings';
import {MapNameSheet} from './MapNameSheet';

/**
 * The sheets that rename or delete a saved map.
 *
 * @param {object} props
 * @param {{id: string, name: string}} props.savedMap
 * @param {{id: string, name: string}[]} props.savedMaps All saved maps, whose names must stay unique.
 * @param {boolean} props.isVisible
 * @param {() => void} props.onDismiss
 */
export function SavedMapMenu({savedMap, savedMaps, isVisible, onDismiss}) {
  const {store} = useAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [isRenaming, setIsRenaming] = useState(false);
  const labels = strings.lashMap.savedMaps;

  async function deleteSavedMap() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: labels.formatDeleteTitle(savedMap.name),
      message: labels.deleteMessage,
      confirmLabel: labels.deleteConfirm,
      cancelLabel: labels.deleteCancel,
      isDestructive: true,
    });
    if (isConfirmed) {
      await store.deleteRecord('savedMap', savedMap.id).catch(error => showToast(getSaveErrorMessage(error)));
    }
  }

  return (
    <>
      <MenuSheet
        isVisible={isVisible}
        title={savedMap.name}
        items={[
          {title: labels.rename, icon: 'pencil-outline', onPress: () => setIsRenaming(true)},
          {title: labels.delete, icon: 'trash-can-outline', isDestructive: true, onPress: deleteSavedMap},
        ]}
        onDismiss={onDismiss}
      />
      <MapNameSheet
        isVisible={isRenaming}
        title={labels.renameTitle}
        initialName={savedMap.name}
        otherSavedMaps={savedMaps.filter(({id}) => id !== savedMap.id)}
        onSave={name => store.updateRecord('savedMap', savedMap.id, {name})}
        onDismiss={() => setIsRenaming(false)}
      />
    </>
  );
}
