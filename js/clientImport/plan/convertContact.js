import {groupBy} from 'es-toolkit';
import {SCHEMAS} from '../../api/generated/constants';
import {isAffirmativeAnswer, isNegativeAnswer} from '../../domain/allergies';
import {countCodePoints, foldText, normalizeText} from '../../domain/text';
import {strings} from '../../strings';
import {parseDate} from '../file/importDates';
import {readExportedId} from './clientIds';
import {readAllergy, readExportedAllergy} from './readAllergy';
import {readContactField} from './readContactField';
import {readHealth} from './readHealth';

/**
 * @typedef {{field: string, text: string, isValid: boolean}} ExtraValue A value that went into the notes.
 *
 * @typedef {object} ImportEntry A contact as the client that it would become.
 * @property {number} number The number of the row or the card in its file.
 * @property {import('../file/readImportFile').Cell[]} cells
 * @property {string | null} exportedId The client's id in the account that exported the file.
 * @property {import('../../Types').Fields} fields Valid, except that `name` is null when `errorCode` is `missing_name`.
 * @property {import('../../Types').Fields} [lashSet] The last visit.
 * @property {ExtraValue[]} extraValues
 * @property {string[]} truncatedFields
 * @property {'missing_name' | 'invalid_card' | 'summary_row' | null} errorCode Why it cannot be imported.
 */

const {formatLabeledText} = strings.clientImport;

const CLIENT_PROPERTIES = SCHEMAS.ClientFields.properties;
const SET_PROPERTIES = SCHEMAS.LashSetFields.properties;
const NAME_PATTERN = new RegExp(CLIENT_PROPERTIES.name.pattern, 'u');
const DIVIDER_PATTERN = /^[\s`~=*#_.?–—-]+$/;
const CONTACT_FIELDS = ['phone', 'email', 'handle'];
const TEXT_FIELDS = ['name', 'allergyDetails', 'healthDetails', 'preferences', 'notes'];

function parsePastDate({text, dateOrder}, today) {
  const date = parseDate(text, dateOrder, today);
  return date !== null && date <= today ? date : null;
}

function parseEnumValue({field, text}) {
  const value = text.toLowerCase().replace(/[ -]/g, '_');
  return CLIENT_PROPERTIES[field].enum.includes(value) ? value : null;
}

function parseAnswer({text}) {
  return isAffirmativeAnswer(text) || (isNegativeAnswer(text) ? false : null);
}

function parseSetText({field, text}) {
  return countCodePoints(text) <= SET_PROPERTIES[field].maxLength ? normalizeText(text) : null;
}

/** The fields that hold one value. A parser returns null for a cell that is not valid. */
const VALUE_PARSERS = {
  allergyCheckedDate: parsePastDate,
  birthDate: parsePastDate,
  consentDate: parsePastDate,
  hasPhotoConsent: parseAnswer,
  isArchived: parseAnswer,
  eyeShape: parseEnumValue,
  lashCondition: parseEnumValue,
  lastVisitDate: parsePastDate,
  styleName: parseSetText,
  glue: parseSetText,
};

const listTexts = (cells = []) => cells.map(cell => cell.text);

/** A value of a name column that the name does not contain is an extra value. */
function readName({name, firstName, middleName, lastName}) {
  const [fullNames, firstNames, middleNames, lastNames] = [name, firstName, middleName, lastName].map(listTexts);
  const [fullName = ''] = fullNames;
  const isComplete = fullName.includes(' ') && [...firstNames, ...lastNames].every(part => fullName.includes(part));
  // Beside a last name column and no first name column, "Name" holds the first name.
  const givenNames = firstNames.length > 0 ? firstNames : [fullName];
  const value = isComplete ? fullName : [...givenNames, ...middleNames, ...lastNames].join(' ');
  const extraNames = [...fullNames, ...middleNames].filter(text => !foldText(value).includes(foldText(text)));
  return {
    value: value.replace(/[^\S ]+/g, ' '),
    extraValues: extraNames.map(text => ({field: 'name', text, isValid: true})),
  };
}

/** Each field takes its first valid cell, and a cell with another value is an extra value. */
function readSingleValues(cells, today) {
  const values = {};
  const extraValues = [];
  for (const cell of cells.filter(({field}) => field in VALUE_PARSERS)) {
    const value = VALUE_PARSERS[cell.field](cell, today);
    if (value === null || (values[cell.field] ??= value) !== value) {
      extraValues.push({field: cell.field, text: cell.text, isValid: value !== null});
    }
  }
  return {values, extraValues};
}

function createLashSet({lastVisitDate, styleName, glue}) {
  const styleWords = styleName?.toLowerCase().split(/\W+/) ?? [];
  const type = SET_PROPERTIES.type.enum.findLast(lashSetType => styleWords.includes(lashSetType)) ?? 'other';
  return {date: lastVisitDate, type, styleName, glue};
}

function formatFieldLine({field, text}) {
  return formatLabeledText({title: strings.clientImport.fields[field], text});
}

/** Normalizes the text in `fields` and truncates it to its limit, in place. Returns the fields that were too long. */
function truncateFields(fields) {
  return TEXT_FIELDS.filter(field => {
    const {maxLength} = CLIENT_PROPERTIES[field];
    const text = normalizeText(fields[field]);
    const isTooLong = text?.length > maxLength && countCodePoints(text) > maxLength;
    fields[field] = isTooLong ? Array.from(text).slice(0, maxLength).join('').trimEnd() : text;
    return isTooLong;
  });
}

/**
 * @param {import('../file/readImportFile').Contact} contact
 * @param {string} today
 * @returns {ImportEntry}
 */
export function convertContact({number, cells, errorCode}, today) {
  const cellsByField = groupBy(cells, cell => cell.field);
  const exportedId = readExportedId(listTexts(cellsByField.id));
  const isExported = exportedId !== null;
  const name = readName(cellsByField);
  const [phone, email, handle] = CONTACT_FIELDS.map(field =>
    readContactField(field, listTexts(cellsByField[field]), isExported),
  );
  const singleValues = readSingleValues(cells, today);
  const {lastVisitDate, styleName, glue, ...clientValues} = singleValues.values;
  const extraValues = [name, phone, email, handle, singleValues].flatMap(result => result.extraValues);
  const allergy = isExported && cellsByField.hasAllergy ? readExportedAllergy(cells) : readAllergy(cells);
  const visitValues = [
    {field: 'styleName', text: styleName},
    {field: 'glue', text: glue},
  ];
  const undatedValues = lastVisitDate ? [] : visitValues.filter(({text}) => text);

  const fields = {
    name: name.value,
    phone: phone.value,
    email: email.value,
    handle: handle.value,
    hasAllergy: allergy.hasAllergy,
    allergyDetails: allergy.allergyDetails,
    allergyCheckedDate: allergy.hasNoKnownAllergies ? today : null,
    preferences: cellsByField.preferences?.map(formatLabeledText).join('\n'),
    // The extra values come first, so that truncation does not remove them.
    notes: [
      ...[...extraValues, ...undatedValues].map(formatFieldLine),
      ...(cellsByField.notes ?? []).map(formatLabeledText),
      ...allergy.noteLines,
    ].join('\n'),
    ...readHealth(cellsByField.healthDetails, cellsByField.healthConditions),
    ...clientValues,
  };
  const truncatedFields = truncateFields(fields);
  const hasName = NAME_PATTERN.test(fields.name ?? '') && (isExported || !DIVIDER_PATTERN.test(fields.name));
  return {
    number,
    cells,
    exportedId,
    fields,
    lashSet: lastVisitDate && createLashSet(singleValues.values),
    extraValues,
    truncatedFields,
    errorCode: errorCode ?? (hasName ? null : 'missing_name'),
  };
}
