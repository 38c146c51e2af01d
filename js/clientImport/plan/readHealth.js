import {partition} from 'es-toolkit';
import {SCHEMAS} from '../../api/generated/constants';
import {isAffirmativeAnswer} from '../../domain/allergies';
import {strings} from '../../strings';
import {joinTitleWords} from '../file/columnMatching';

const {formatLabeledText} = strings.clientImport;

const HEALTH_CONDITIONS = SCHEMAS.ClientFields.properties.healthConditions.items.enum;

const splitList = cell => cell.text.split(/\W+/);

/** "Yes" to "Do you wear contact lenses?" is that condition. "Yes" to "Any illness or medication?" may not be. */
function findConfirmedCondition({title, text}) {
  const titleWords = joinTitleWords(title);
  return isAffirmativeAnswer(text) && !/\bor\b|\/|,/i.test(title)
    ? HEALTH_CONDITIONS.find(condition => titleWords.includes(condition.replace('_', ' ')))
    : undefined;
}

/**
 * @param {import('../file/readImportFile').Cell[]} answerCells The medical columns.
 * @param {import('../file/readImportFile').Cell[]} exportedCells The list of conditions in the app's own export.
 *   One with other text goes into the details.
 * @returns {{healthConditions: string[] | null, healthDetails: string}}
 */
export function readHealth(answerCells = [], exportedCells = []) {
  const [listCells, textCells] = partition(exportedCells, cell =>
    splitList(cell).every(condition => HEALTH_CONDITIONS.includes(condition)),
  );
  const namedConditions = [...answerCells.map(findConfirmedCondition), ...listCells.flatMap(splitList)];
  const healthConditions = HEALTH_CONDITIONS.filter(condition => namedConditions.includes(condition));
  return {
    healthConditions: healthConditions.length > 0 ? healthConditions : null,
    healthDetails: [...answerCells, ...textCells]
      .filter(cell => !findConfirmedCondition(cell))
      .map(formatLabeledText)
      .join('\n'),
  };
}
