import {mapValues} from 'es-toolkit';
import {useState} from 'react';
import {getSaveErrorMessage} from '../components/getSaveErrorMessage';
import {useExclusiveAction} from '../components/useExclusiveAction';
import {useAccount} from '../context';

/**
 * The store write that ends the review of a superseded value. A failure sets `errorMessage`.
 *
 * @param {import('../Types').Entity} entity
 * @param {string} recordId
 * @param {string} valueId
 */
export function useValueReview(entity, recordId, valueId) {
  const {store} = useAccount();
  const {runExclusive} = useExclusiveAction();
  const [errorMessage, setErrorMessage] = useState(null);

  /**
   * @param {import('../Types').Fields} fields The fields that the review changes.
   * @param {import('../Types').Fields} shownRecord What the user saw. A value that has synced in since is superseded.
   * @returns {Promise<boolean | undefined>} True once the review is stored.
   */
  function saveReview(fields, shownRecord) {
    const previousValues = mapValues(fields, (_, fieldName) => shownRecord[fieldName] ?? null);
    return runExclusive(async () => {
      setErrorMessage(null);
      try {
        await store.reviewSupersededValue(entity, recordId, valueId, fields, previousValues);
        return true;
      } catch (error) {
        setErrorMessage(getSaveErrorMessage(error));
        return false;
      }
    });
  }

  return {saveReview, errorMessage};
}
