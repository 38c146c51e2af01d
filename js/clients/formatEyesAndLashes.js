import {joinDetails} from '../sets/joinDetails';
import {strings} from '../strings';

/**
 * @param {{eyeShape?: string | null, lashCondition?: string | null}} client A value from a newer release is left out.
 * @returns {string | null} For example "Almond eyes · Fine lashes".
 */
export function formatEyesAndLashes({eyeShape, lashCondition}) {
  const {eyeShapes, lashConditions, formatEyeShape, formatLashCondition} = strings.clients;
  const parts = [
    eyeShapes[eyeShape] && formatEyeShape(eyeShapes[eyeShape]),
    lashConditions[lashCondition] && formatLashCondition(lashConditions[lashCondition]),
  ];
  return joinDetails(parts) || null;
}
