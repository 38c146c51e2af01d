import {useState} from 'react';
import {Chip} from '../../components/Chip';
import {useToast} from '../../components/ToastProvider';
import {useAccount, usePlatform} from '../../context';
import {strings} from '../../strings';
import {isMapEmpty} from '../zones';
import {MapNameSheet} from './MapNameSheet';

/**
 * The chip that stores `map` under a name.
 *
 * @param {{map: import('../zones').LashMap, savedMaps: {name: string}[]}} props
 */
export function SaveMapButton({map, savedMaps}) {
  const {store} = useAccount();
  const {haptics} = usePlatform();
  const showToast = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {save, saveTitle, emptyMap, formatSaved} = strings.lashMap.savedMaps;

  function openSheet() {
    if (isMapEmpty(map)) {
      showToast(emptyMap);
    } else {
      setIsSheetVisible(true);
    }
  }

  async function createSavedMap(name) {
    await store.createRecord('savedMap', {name, map});
    haptics.triggerSuccess();
    showToast(formatSaved(name));
  }

  return (
    <>
      <Chip icon="bookmark-plus-outline" label={save} onPress={openSheet} />
      <MapNameSheet
        isVisible={isSheetVisible}
        title={saveTitle}
        otherSavedMaps={savedMaps}
        onSave={createSavedMap}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
