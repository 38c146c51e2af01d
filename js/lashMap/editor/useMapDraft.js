import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {useToast} from '../../components/ToastProvider';
import {useAccount} from '../../context';

// A held stepper and a run of strokes write once.
const DEBOUNCE_DELAY_MS = 400;

/**
 * Writes the map to the Set editor's draft while it is edited, so that it survives the app being killed. The Set editor
 * writes its own map back when it has the focus again.
 *
 * @param {import('../zones').LashMap | null} map
 * @param {boolean} isDirty Nothing is written before the first edit: the draft of a saved set holds only changes.
 */
export function useMapDraft(map, isDirty) {
  const {store} = useAccount();
  const showToast = useToast();
  const [hasBeenEdited, setHasBeenEdited] = useState(false);
  if (isDirty && !hasBeenEdited) {
    setHasBeenEdited(true);
  }

  useFocusEffect(
    useCallback(() => {
      function saveMap() {
        store
          .updateDraft(draft => draft && {...draft, formValues: {...draft.formValues, map}})
          .catch(error => showToast(getSaveErrorMessage(error)));
      }

      const timeoutId = hasBeenEdited ? setTimeout(saveMap, DEBOUNCE_DELAY_MS) : undefined;
      return () => clearTimeout(timeoutId);
    }, [store, showToast, map, hasBeenEdited]),
  );
}
