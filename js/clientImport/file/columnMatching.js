import {hasAllergyWord} from '../../domain/allergies';
import {isValidEmail, isValidPhone, normalizePhone} from '../../domain/contactFields';
import {foldText} from '../../domain/text';

/** The usual column titles of each import field, in the form that `normalizeTitle` gives. */
const TITLE_PATTERNS = {
  name: /^((full|display|contact|firstandlast)?names?|client|customer|nombre|nome|naam)$/,
  firstName: /^(first|(first|given|fore)name|(full)?namefirst(name)?|vorname|prenom|voornaam)$/,
  middleName: /^((middle|additional)name|(full)?namemiddle(name)?)$/,
  lastName:
    /^(last|(last|family|sur)name|(full)?namelast(name)?|nachname|nom|apellidos?|apelido|sobrenome|cognome|achternaam)$/,
  phone: new RegExp(
    '^((mobile|cell|home|work|business|other|primary|secondary|main|contact|best|bestcontact|day|night)?' +
      '(phone|telephone|tel|mobile|mob|cell|whatsapp|contact|number)(number|no)?' +
      '|telefoo?n[eo]?|handy|portable|movil|celular|telemovel)$',
  ),
  email: /^((home|work|other|primary|secondary|contact)?e?mail(address)?|courriel|correo(electronico)?)$/,
  handle: /^((instagram|insta|ig|socials?|socialmedia)(handle|name|username|profile|url|id)?|handle)$/,
  allergies: /^allerg(y|ies|ydetails)$/,
  preferences: /^(lash|style)?preferences?$/,
  notes: /^(notes?|memo|comments?|remarks?|notizen|notas)$/,
  lastVisitDate:
    /^(dateof)?(last|latest|mostrecent)(visit(ed)?|appt|appointment|seen|booking|set|infill)(date|on|at)?$/,
  styleName: /^(lash|last)?(style(name)?|look)$/,
  glue: /^(lash|last)?(glue|adhesive)(used)?$/,
  birthDate: /^(dateofbirth|birth(date|day)|dob|born|geburts(tag|datum)|datedenaissance|fechadenacimiento)$/,
  healthDetails: /^healthdetails$/,
  consentDate: /^consent(date|signed)$/,
  hasPhotoConsent: /^(has)?photoconsent$/,
  eyeShape: /^eyeshape$/,
  lashCondition: /^(natural)?lashcondition$/,
};

/** The other columns of the app's own clients.csv, by their exact titles. */
const EXPORTED_FIELDS = new Map([
  ['id', 'id'],
  ['has_allergy', 'hasAllergy'],
  ['allergy_checked_date', 'allergyCheckedDate'],
  ['health_conditions', 'healthConditions'],
  ['is_archived', 'isArchived'],
  ['superseded_allergy_details', 'supersededAllergyDetails'],
]);

/** The fields that the user can match a column to. */
export const IMPORT_FIELDS = Object.keys(TITLE_PATTERNS);

const HEALTH_TITLE_PATTERN =
  /medic|health|pregnan|contact lens|glasses|surgery|infection|(dry|watery) eye|eye condition/;

/** Other products' ids, totals, marketing flags, photos and timestamps. */
const BOOKKEEPING_TITLE_PATTERNS = [
  /\b(id|uuid)$|^(client|customer) (number|no)$/,
  /^total\b|\b(count|spend|spent)$/,
  /\b(marketing|subscription|subscribed|newsletter|opt in)\b/,
  /^(photo|picture|avatar|image)( url)?$|^(labels|group membership)$/,
  /^(created|updated|added|creation)( at| on| date| source)?$/,
];

const STANDARD_LABELS = ['', 'mobile', 'cell', 'iphone', 'home', 'work', 'main', 'other', 'internet', 'icloud'];
const FOLLOW_UP_TITLE_PATTERN =
  /^(if (yes|so|you answered yes)\b|(please )?(give |provide )?details$|please (specify|list|explain|describe)( them)?$)/;
const DATE_PATTERN = /^(\d{4}([-./]\d\d?){2}|(\d\d?[-./]){2}\d{2,4})$/;

/** For example, "Client’s full name" gives "fullname", "Name (Last)" gives "namelast", and "E-mail 1 - Value" gives "email". */
function normalizeTitle(title) {
  return foldText(title)
    .replace(/\((?!(first|middle|last)( name)?\))[^()]*\)|[^a-z]/g, '')
    .replace(/^(client|customer)(?!number|s?$)(s(?=name|f|l|e|p|m))?|^(whatis|whats)?your|value$/g, '');
}

/**
 * @param {string} title
 * @returns {string} The folded words of `title`, separated by single spaces.
 */
export function joinTitleWords(title) {
  return foldText(title)
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

/**
 * @param {string} title
 * @returns {string | undefined} The import field of which `title` is a usual title.
 */
export function matchUsualTitle(title) {
  const normalizedTitle = normalizeTitle(title);
  return EXPORTED_FIELDS.get(title) ?? IMPORT_FIELDS.find(field => TITLE_PATTERNS[field].test(normalizedTitle));
}

/** @param {string} title Such as "If yes, please give details", which continues the column before it. */
export function isFollowUpTitle(title) {
  return FOLLOW_UP_TITLE_PATTERN.test(joinTitleWords(title));
}

/**
 * @param {string} title
 * @returns {string | null} The import field of a column with `title`: null for bookkeeping, and notes by default.
 */
export function matchTitle(title) {
  const usualField = matchUsualTitle(title);
  const titleWords = joinTitleWords(title);
  // "Notes (allergies)" is an allergy column.
  if (usualField && usualField !== 'notes') {
    return usualField;
  }
  if (hasAllergyWord(title)) {
    return 'allergies';
  }
  if (HEALTH_TITLE_PATTERN.test(titleWords)) {
    return 'healthDetails';
  }
  return BOOKKEEPING_TITLE_PATTERNS.some(pattern => pattern.test(titleWords)) ? null : 'notes';
}

/**
 * @param {string} label Of one phone or email, such as "* Mobile" or "Mum".
 * @returns {boolean} Whether the user wrote `label`, so that it belongs in the notes.
 */
export function isCustomLabel(label) {
  return !joinTitleWords(label)
    .split(' ')
    .every(word => STANDARD_LABELS.includes(word));
}

/**
 * @param {string} cell
 * @returns {'email' | 'phone' | 'handle' | null} The contact field that `cell` is a value of.
 */
export function matchValue(cell) {
  if (isValidEmail(cell)) {
    return 'email';
  }
  if (/^@[\w.]+$/.test(cell)) {
    return 'handle';
  }
  return isValidPhone(normalizePhone(cell) ?? '') && !DATE_PATTERN.test(cell) ? 'phone' : null;
}

/**
 * Matches the columns of a table without a header row. The first column of other text holds the names.
 *
 * @param {string[]} sampleCells The first value of each column.
 * @returns {string[]} The import field of each column.
 */
export function matchUntitledColumns(sampleCells) {
  const nameIndex = sampleCells.findIndex(cell => !matchValue(cell) && /\p{L}/u.test(cell));
  return sampleCells.map((cell, columnIndex) => (columnIndex === nameIndex ? 'name' : (matchValue(cell) ?? 'notes')));
}
