import {strings} from '../strings';
import {listAllergenKeys} from './productTokens';

const CLAUSE_SEPARATOR_PATTERN = /[.,;:!?()/&\n]| (?:[-–—+]|and|or|but|so) /i;

/** A short clause that names what the client tolerates, such as "use tape instead". */
const ALTERNATIVE_PATTERN = new RegExp(
  '^(?:(?:only use|use|fine with|ok with|not allergic to) \\w+(?: \\w+)?(?: only| instead)?' +
    '|\\w+(?: \\w+)? (?:is|are) (?:fine|ok|okay))$',
  'i',
);
const NEGATION_PATTERN = /\b(no|non|free)\b/i;

/** Words that surround the name of a substance, as in "Lanolin makes her eyes water". */
const STOP_WORDS = [
  'allerg\\w*|sensitiv\\w*(?! glue| adhesive)|react\\w*|irritat\\w*|intoleran\\w*|patch test',
  'sting\\w*|stung|itch\\w*|swell\\w*|swollen|burn\\w*|rash|hives|red|redness|puffy|sore|water|watery',
  'eyes?|eyelids?|lids?|skin',
  'avoid|needs?|uses?|used|causes?|caused|makes?|made|gives?|gave|gets?|got|go|goes|went|tolerate',
  "is|are|was|were|has|have|had|do|does|cannot|(?:can|don|doesn)[’']?t",
  'mild|severe|bad|very|possibl[ey]|maybe|also|only|some|any|all|no|not|never|last|time',
  "to|from|with|after|for|in|on|of|at|by|when|if|a|an|the|it|that|she(?:[’']?s)?|her",
];
const STOP_WORD_PATTERN = new RegExp(`(?:^|\\s)(?:${STOP_WORDS.join('|')})(?=\\s|$)`, 'i');

// "Latex in glue" and "Needs latex-free glue" do not state an allergy to every glue.
const PRODUCT_CONTEXT_PATTERN = /[ -]free\b.*| in (the |some )?(lash )?(glue|adhesive)s?\b/gi;

function isAlternative(clause) {
  return ALTERNATIVE_PATTERN.test(clause) && !NEGATION_PATTERN.test(clause);
}

function parseClause(clause) {
  const commonAllergens = listAllergenKeys(clause).map(allergenKey => strings.sets.allergens[allergenKey]);
  const otherAllergens = clause
    .replace(PRODUCT_CONTEXT_PATTERN, '')
    .split(STOP_WORD_PATTERN)
    .map(phrase => phrase.trim())
    .filter(phrase => /\p{L}{2}/u.test(phrase) && listAllergenKeys(phrase).length === 0);
  return [...commonAllergens, ...otherAllergens];
}

/**
 * A negation states an allergy here, as in "No latex" and "Needs latex-free glue".
 *
 * @param {string} allergyDetails
 * @returns {string[]} The label of each common allergen, and the phrases that may name other ones.
 */
export function parseAllergyDetails(allergyDetails) {
  const clauses = allergyDetails.split(CLAUSE_SEPARATOR_PATTERN).map(clause => clause.trim());
  return [...new Set(clauses.filter(clause => !isAlternative(clause)).flatMap(parseClause))];
}
