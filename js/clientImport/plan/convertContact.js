import dayjs from 'dayjs';
import {SCHEMAS} from '../../api/generated/constants';
import {getToday, toCalendarDate} from '../../domain/dates';
import {normalizeText} from '../../domain/text';
import {strings} from '../../strings';
import {readExportedId} from './clientIds';
import {readAllergy} from './readAllergy';
import {readContactField} from './readContactField';
import {truncateFields} from './truncateFields';

/**
 * A contact as the client that it would become.
 *
 * @typedef {object} ImportEntry
 * @property {number} number The number of the row or the card in its file.
 * @property {string | null} exportedId The client's id in the account that exported the file.
 * @property {object} fields Valid client fields, except that `name` is null when `errorCode` is `missing_name`.
 * @property {{field: string, text: string, isValid: boolean}[]} extraValues The values that went into the notes.
 * @property {string[]} truncatedFields
 * @property {'missing_name' | 'invalid_card' | 'summary_row' | null} errorCode Why it cannot be imported.
 */

const CLIENT_PROPERTIES = SCHEMAS.ClientFields.properties;
const DIVIDER_PATTERN = /^[\s`~=*#_.?–—-]+$/;

function readName({name = [], firstName = [], middleName = [], lastName = []}) {
  const [fullName = ''] = name;
  // Beside a last name column and no first name column, "Name" holds the first name.
  const isComplete = fullName !== '' && (firstName.length > 0 || lastName.every(part => fullName.includes(` ${part}`)));
  const parts = isComplete ? [fullName] : [fullName, ...firstName, ...middleName, ...lastName];
  return parts.join(' ').replace(/[^\S ]+/g, ' ');
}

function parseEnumValue(text, field) {
  const value = text.toLowerCase().replace(/[ -]/g, '_');
  return CLIENT_PROPERTIES[field].enum.includes(value) ? value : null;
}

function parsePastDate(text) {
  return toCalendarDate(dayjs(text).toDate()) === text && text <= getToday() ? text : null;
}

function readParsedField(field, [text] = [], parseValue) {
  const value = text ? parseValue(text, field) : null;
  return {value, extraValues: text && !value ? [{field, text, isValid: false}] : []};
}

function formatExtraValue({field, text}) {
  return strings.clientImport.formatLabeledNote(strings.clientImport.fields[field], text);
}

/**
 * @param {import('../file/readImportFile').Contact} contact
 * @returns {ImportEntry}
 */
export function convertContact({number, values, errorCode}) {
  const exportedId = readExportedId(values.id);
  const isExported = exportedId !== null;
  const phone = readContactField('phone', values.phone, isExported);
  const email = readContactField('email', values.email, isExported);
  const handle = readContactField('handle', values.handle, isExported);
  const eyeShape = readParsedField('eyeShape', values.eyeShape, parseEnumValue);
  const lashCondition = readParsedField('lashCondition', values.lashCondition, parseEnumValue);
  const checkedDate = readParsedField('allergyCheckedDate', values.allergyCheckedDate, parsePastDate);
  const extraValues = [phone, email, handle, eyeShape, lashCondition, checkedDate].flatMap(
    result => result.extraValues,
  );
  const {hasAllergy, allergyDetails} = readAllergy(values, isExported);

  const fields = {
    name: normalizeText(readName(values)),
    phone: phone.value,
    email: email.value,
    handle: handle.value,
    hasAllergy,
    allergyDetails: normalizeText(allergyDetails),
    allergyCheckedDate: checkedDate.value,
    preferences: normalizeText(values.preferences?.join('\n')),
    // The extra values come first, so that truncation does not remove them.
    notes: normalizeText([...extraValues.map(formatExtraValue), ...(values.notes ?? [])].join('\n')),
    eyeShape: eyeShape.value,
    lashCondition: lashCondition.value,
  };
  const truncatedFields = truncateFields(fields);
  const hasName = fields.name !== null && (isExported || !DIVIDER_PATTERN.test(fields.name));
  return {
    number,
    exportedId,
    fields,
    extraValues,
    truncatedFields,
    errorCode: errorCode ?? (hasName ? null : 'missing_name'),
  };
}
