import {useCallback, useEffect, useRef} from 'react';
import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {useToast} from '../../components/ToastProvider';
import {useAccount} from '../../context';

/**
 * Writes each new `map` to the draft, where it survives the app being killed and where the Set editor reads it. The
 * first `map` is not written: the draft of a saved set holds only changes.
 *
 * @param {import('../../Types').LashMap | null} map
 * @returns {(map: import('../../Types').LashMap | null) => Promise<boolean>} Writes a map and shows any failure.
 *   Resolves with whether it succeeded.
 */
export function useMapDraft(map) {
  const {store} = useAccount();
  const showToast = useToast();
  const previousMapRef = useRef(map);

  const saveMap = useCallback(
    async savedMap => {
      try {
        await store.saveDraftMap(savedMap);
        return true;
      } catch (error) {
        showToast(getSaveErrorMessage(error));
        return false;
      }
    },
    [store, showToast],
  );

  useEffect(() => {
    if (map !== previousMapRef.current) {
      previousMapRef.current = map;
      saveMap(map);
    }
  }, [map, saveMap]);

  return saveMap;
}
