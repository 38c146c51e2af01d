import {useCallback, useEffect, useRef, useState} from 'react';
import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {useToast} from '../../components/ToastProvider';
import {useAccount} from '../../context';

/**
 * Writes each edit to the Set editor's draft, where it survives the app being killed and where the Set editor reads
 * it. The first edit starts the draft if there is none, and reverting every edit then deletes it again.
 *
 * @param {object} params The route params of the Map editor.
 * @param {import('../../Types').LashMap | null} params.map The map as it was opened.
 * @param {Partial<import('../../Types').Draft>} params.draftValues What the Set editor would pass to `store.saveDraftValues`.
 * @param {import('../../Types').LashMap | null | undefined} editedMap Undefined while the map is unchanged.
 * @param {string} [mapName] The name of the preset or saved map that it started from.
 * @returns {{saveMap: () => Promise<boolean>, revertMap: () => Promise<boolean>}} Each shows any failure, and resolves
 *   with whether it succeeded.
 */
export function useMapDraft({map: initialMap, draftValues}, editedMap, mapName) {
  const {store} = useAccount();
  const showToast = useToast();
  const [hadDraft] = useState(() => store.getDraft() !== null);
  const latestEditRef = useRef(null);
  const hasEditedRef = useRef(false);

  const writeEdit = useCallback(
    async edit => {
      try {
        if (edit) {
          hasEditedRef.current = true;
          const draftStart = store.getDraft() ? null : store.saveDraftValues(draftValues);
          await Promise.all([draftStart, store.saveDraftMap(edit.map, edit.mapName)]);
        } else if (hasEditedRef.current) {
          await (hadDraft ? store.saveDraftMap(initialMap) : store.discardDraft());
        }
        return true;
      } catch (error) {
        showToast(getSaveErrorMessage(error));
        return false;
      }
    },
    [store, showToast, initialMap, draftValues, hadDraft],
  );

  useEffect(() => {
    latestEditRef.current = editedMap === undefined ? null : {map: editedMap, mapName};
    writeEdit(latestEditRef.current);
  }, [editedMap, mapName, writeEdit]);

  const saveMap = useCallback(() => writeEdit(latestEditRef.current), [writeEdit]);
  return {saveMap, revertMap: () => writeEdit(null)};
}
