import {partition} from 'es-toolkit';
import {SCHEMAS} from '../../api/generated/constants';
import {findAllergyMention, isAffirmativeAnswer, isFailedPatchTest, isNegativeAnswer} from '../../domain/allergies';
import {strings} from '../../strings';
import {joinTitleWords} from '../file/columnMatching';

const {formatLabeledText} = strings.clientImport;

const MAX_DETAILS_LENGTH = SCHEMAS.ClientFields.properties.allergyDetails.maxLength;

/** A title of only these words names no allergen, so the details omit it. */
const GENERAL_TITLE_WORDS = new Set(
  'do you does she client have has any known or and please list details patch test allergy allergies allergens reaction reactions sensitivity sensitivities'.split(
    ' ',
  ),
);

const ANSWER_FIELDS = ['allergies', 'hasAllergy', 'supersededAllergyDetails'];

/** Their values are not prose: "latexfan@example.com" states no allergy. */
const UNSEARCHED_FIELDS = [...ANSWER_FIELDS, 'email', 'handle', 'id'];

function hasGeneralTitle({title}) {
  return (
    title === '' ||
    joinTitleWords(title)
      .split(' ')
      .every(word => GENERAL_TITLE_WORDS.has(word))
  );
}

/** Under a title such as "No allergies", "no" states one. */
function isDenial({title, text}) {
  return isNegativeAnswer(title) ? isAffirmativeAnswer(text) : isNegativeAnswer(text);
}

/** An export's flag is off also for a client who was never asked. */
function isGeneralNegative(cell) {
  return cell.field === 'allergies' && hasGeneralTitle(cell);
}

function describeAnswer(cell) {
  if (isAffirmativeAnswer(cell.text)) {
    return hasGeneralTitle(cell) ? '' : cell.title;
  }
  return hasGeneralTitle(cell) ? cell.text : formatLabeledText(cell);
}

/** A text that cannot fit is quoted from its mention, so that truncation does not remove the mention. */
function quoteMention({text}) {
  const mentionOffset = findAllergyMention(text);
  if (mentionOffset < 0) {
    return [];
  }
  return [text.length > MAX_DETAILS_LENGTH ? text.slice(mentionOffset).trim() : text];
}

/**
 * @param {import('../file/readImportFile').Cell[]} cells Of one contact.
 * @returns {{hasAllergy: boolean, allergyDetails: string, hasNoKnownAllergies: boolean, noteLines: string[]}}
 *   `noteLines` keeps a "no" to one allergen, which does not mean that the client has no other.
 */
export function readAllergy(cells) {
  const answers = cells.filter(cell => ANSWER_FIELDS.includes(cell.field));
  const [negativeAnswers, otherAnswers] = partition(answers, isDenial);
  const otherCells = cells.filter(cell => !UNSEARCHED_FIELDS.includes(cell.field));
  const statements = [
    ...otherAnswers.map(describeAnswer),
    ...otherCells.flatMap(quoteMention),
    ...otherCells.map(formatLabeledText).filter(isFailedPatchTest),
  ];
  return {
    hasAllergy: statements.length > 0,
    allergyDetails: [...new Set(statements.filter(Boolean))].join('\n'),
    hasNoKnownAllergies: statements.length === 0 && negativeAnswers.some(isGeneralNegative),
    noteLines: negativeAnswers.filter(cell => !hasGeneralTitle(cell)).map(formatLabeledText),
  };
}

/**
 * The flag of the app's own export is the user's decision, so only details that await review overrule it.
 *
 * @param {import('../file/readImportFile').Cell[]} cells
 * @returns {ReturnType<typeof readAllergy>}
 */
export function readExportedAllergy(cells) {
  const listTexts = field => cells.filter(cell => cell.field === field).map(cell => cell.text);
  const supersededDetails = listTexts('supersededAllergyDetails');
  return {
    hasAllergy: listTexts('hasAllergy').some(text => !isNegativeAnswer(text)) || supersededDetails.length > 0,
    allergyDetails: [...listTexts('allergies'), ...supersededDetails].join('\n'),
    hasNoKnownAllergies: false,
    noteLines: [],
  };
}
