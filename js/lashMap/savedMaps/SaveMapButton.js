import {useState} from 'react';
import {Chip} from '../../components/Chip';
import {useToast} from '../../components/ToastProvider';
import {useAccount} from '../../context';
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
  const showToast = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {save, saveTitle, emptyMap, saved} = strings.lashMap.savedMaps;

  function openSheet() {
    if (isMapEmpty(map)) {
      showToast(emptyMap);
    } else {
      setIsSheetVisible(true);
    }
  }

  async function createSavedMap(name) {
    await store.createRecord('savedMap', {name, map});
    showToast(saved);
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
