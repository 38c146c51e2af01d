import {foldText} from '../../domain/text';

const NEGATION =
  '(?:no|not|none|nil|nope|nothing|never|without|denies|isnt|doesnt|hasnt|n/?a|nkd?a|unknown|false|' +
  'keine|nein|non|aucune|sans|sin|ninguna|sem|nao|nenhuma)';

/** Words that can accompany a negation without naming an allergen, as in "no known allergies". */
const QUALIFIER =
  '(?:known?|knows|reported|declared|stated|noted|asked|checked|aware|history|has|have|had|any|anything|' +
  'an?|of|to|that|i|im|she|so|far|yet|or)';

const ALLERGY_TERM =
  '(?:all?erg[iy]\\w*(?: reactions?)?|anaphyla\\w+|sensitivit\\w+|(?:sensitive|react(?:s|ed|ions?))(?= to\\b))';

const AFFIRMATIVE_ANSWER_PATTERN = /^(yes|y|true|1|x|✓|ja|oui|si|sim)\.?$/;
const NEGATIVE_ANSWER_PATTERN = new RegExp(`^(?:n|0|${NEGATION}(?: (?:${QUALIFIER}|${ALLERGY_TERM}))*)?[ .!/–—-]*$`);
const ALLERGY_TERM_PATTERN = new RegExp(`\\b${ALLERGY_TERM}`);
const EXCEPTION_PATTERN = /\b(except|apart from|other than|besides)\b/;

/** Uses of an allergy term that state no allergy. */
const NON_STATEMENT_PATTERN = new RegExp(
  [
    `\\b${NEGATION}(?: ${QUALIFIER})*[ -]${ALLERGY_TERM}(?: or ${ALLERGY_TERM})?`,
    `${ALLERGY_TERM}[ :?=–—-]+${NEGATION}(?: ${QUALIFIER})* ?(?:$|[.,;!)])`,
    `${ALLERGY_TERM}[ -](?:free|form|(?:patch )?test(?:ed)?:? (?:passed|done|ok|fine|negative|due|booked))\\b`,
    `\\b(?:ask|check)(?: her)?(?: about| for)? ${ALLERGY_TERM}`,
  ].join('|'),
  'g',
);

// A question mark does not end a sentence here, so that "Allergies? None" stays whole.
const SENTENCE_PATTERN = /(?:[^.!\n]|\.(?=\S))+[.!]*/g;

// A line that ends in a colon, the next line, and any bulleted lines after that.
const HEADED_LIST_PATTERN = /: *\n(.+(?:\n *[-•*].*)*)/g;
const BULLET_PATTERN = /^ *[-•*] */gm;

function isAffirmativeAnswer(text) {
  return AFFIRMATIVE_ANSWER_PATTERN.test(foldText(text));
}

function isNegativeAnswer(text) {
  return NEGATIVE_ANSWER_PATTERN.test(foldText(text));
}

function isAllergyStatement(sentence) {
  const text = foldText(sentence);
  if (!ALLERGY_TERM_PATTERN.test(text)) {
    return false;
  }
  return EXCEPTION_PATTERN.test(text) || ALLERGY_TERM_PATTERN.test(text.replace(NON_STATEMENT_PATTERN, ''));
}

function joinHeadedLists(text) {
  return text.replace(
    HEADED_LIST_PATTERN,
    (_match, lines) => `: ${lines.replace(BULLET_PATTERN, '').replace(/\n/g, ', ')}`,
  );
}

function findAllergyStatements(texts) {
  return texts
    .map(joinHeadedLists)
    .flatMap(text => text.match(SENTENCE_PATTERN) ?? [])
    .map(sentence => sentence.trim())
    .filter(isAllergyStatement);
}

/**
 * Text that is unclear turns the flag on: the preview shows it, and a missed allergy costs more than a wrong flag.
 *
 * @param {import('../file/readImportFile').Contact['values']} values
 * @param {boolean} [isExported] Whether the app wrote `values`, so that the flag column is authoritative.
 * @returns {{hasAllergy: boolean, allergyDetails: string}}
 */
export function readAllergy(
  {hasAllergy: flags = [], allergies = [], notes = [], preferences = []},
  isExported = false,
) {
  if (isExported && flags.some(flag => isAffirmativeAnswer(flag) || isNegativeAnswer(flag))) {
    return {hasAllergy: flags.some(isAffirmativeAnswer), allergyDetails: allergies.join('\n')};
  }
  const answers = [...flags, ...allergies].filter(answer => !isNegativeAnswer(answer));
  const statements = findAllergyStatements([...notes, ...preferences]);
  return {
    hasAllergy: answers.length > 0 || statements.length > 0,
    allergyDetails: [...answers.filter(answer => !isAffirmativeAnswer(answer)), ...statements].join('\n'),
  };
}
