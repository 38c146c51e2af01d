import {useState} from 'react';
import {Chip} from '../../components/Chip';
import {useConfirmation} from '../../components/ConfirmationProvider';
import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {MenuSheet} from '../../components/MenuSheet';
import {useToast} from '../../components/ToastProvider';
import {useAccount} from '../../context';
import {strings} from '../../strings';
import {MapNameSheet} from './MapNameSheet';

const ACCESSIBILITY_ACTIONS = [{name: 'longpress', label: strings.lashMap.savedMaps.options}];

/**
 * The chip of a saved map. A long press offers to rename or delete it.
 *
 * @param {object} props
 * @param {{id: string, name: string}} props.savedMap
 * @param {{name: string}[]} props.otherSavedMaps
 * @param {boolean} props.isSelected
 * @param {() => void} props.onPress
 */
export function SavedMapChip({savedMap, otherSavedMaps, isSelected, onPress}) {
  const {store} = useAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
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
      <Chip
        icon="bookmark-outline"
        label={savedMap.name}
        isSelected={isSelected}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => setIsMenuVisible(true)}
        onLongPress={() => setIsMenuVisible(true)}
        onPress={onPress}
      />
      <MenuSheet
        isVisible={isMenuVisible}
        title={savedMap.name}
        items={[
          {title: labels.rename, icon: 'pencil-outline', onPress: () => setIsRenaming(true)},
          {title: labels.delete, icon: 'trash-can-outline', isDestructive: true, onPress: deleteSavedMap},
        ]}
        onDismiss={() => setIsMenuVisible(false)}
      />
      <MapNameSheet
        isVisible={isRenaming}
        title={labels.renameTitle}
        initialName={savedMap.name}
        otherSavedMaps={otherSavedMaps}
        onSave={name => store.updateRecord('savedMap', savedMap.id, {name})}
        onDismiss={() => setIsRenaming(false)}
      />
    </>
  );
}
