import {isValidEmail, isValidPhone, normalizePhone} from '../../domain/contactFields';
import {foldText} from '../../domain/text';

/** The usual column titles of each import field, in the form that `normalizeTitle` gives. */
const TITLE_PATTERNS = {
  name: /^((full|display|contact|firstandlast)?names?|client|customer|nombre|nome|naam)$/,
  firstName: /^(first|(first|given|fore)name|vorname|prenom|voornaam)$/,
  middleName: /^(middle|additional)name$/,
  lastName: /^(last|(last|family|sur)name|nachname|nom|apellidos?|apelido|sobrenome|cognome|achternaam)$/,
  phone: new RegExp(
    '^((mobile|cell|home|work|business|other|primary|secondary|main|contact|day|night)?' +
      '(phone|telephone|tel|mobile|mob|cell|whatsapp|contact|number)(number|no)?' +
      '|telefoo?n[eo]?|handy|portable|movil|celular|telemovel)$',
  ),
  email: /^((home|work|other|primary|secondary|contact)?e?mail(address)?|courriel|correo(electronico)?)$/,
  handle: /^((instagram|insta|ig|socials?|socialmedia)(handle|name|username|profile|url)?|handle)$/,
  allergies: /all?erg(?!.*(test|date|checked|signed))|sensitivit/,
  hasAllergy: /^hasallerg(y|ies)$/,
  allergyCheckedDate: /^allergycheckeddate$/,
  preferences: /^(lash|style)?preferences?$/,
  notes: /^(notes?|memo|comments?|remarks?|(staff)?alerts?|medicalnotes?|notizen|notas)$/,
  eyeShape: /^eyeshape$/,
  lashCondition: /^(natural)?lashcondition$/,
  id: /^id$/,
};

/** The fields that a column can be matched to. */
export const IMPORT_FIELDS = Object.keys(TITLE_PATTERNS);

const DATE_PATTERN = /^(\d{4}([-./]\d\d?){2}|(\d\d?[-./]){2}\d{2,4})$/;

/** For example, "Client name" gives "name", and "E-mail 1 - Value" gives "email". */
function normalizeTitle(title) {
  return foldText(title)
    .replace(/\([^()]*\)|[^a-z]/g, '')
    .replace(/^(client|customer)(?!number|s?$)(s(?=name))?|value$/g, '');
}

/**
 * @param {string} title
 * @returns {string | null} The import field that a column with `title` usually holds.
 */
export function matchTitle(title) {
  const normalizedTitle = normalizeTitle(title);
  // Later patterns are narrower: "hasallergy" also matches `allergies`.
  return IMPORT_FIELDS.findLast(field => TITLE_PATTERNS[field].test(normalizedTitle)) ?? null;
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
 * @returns {(string | null)[]} The import field of each column.
 */
export function matchUntitledColumns(sampleCells) {
  const nameIndex = sampleCells.findIndex(cell => !matchValue(cell) && /\p{L}/u.test(cell));
  return sampleCells.map((cell, columnIndex) => (columnIndex === nameIndex ? 'name' : matchValue(cell)));
}
