import {isomorphicEncode, TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {capitalize, lowerCase} from 'es-toolkit';
import quotedPrintable from 'quoted-printable';
import VCard from 'vcf';
import {hasAllergyWord} from '../../domain/allergies';
import {strings} from '../../strings';
import {isCustomLabel} from './columnMatching';
import {assertContactCount} from './ImportError';

const CARD_START_PATTERN = /^[ \t\uFEFF]*BEGIN:VCARD[ \t]*$/im;
const CARD_END_PATTERN = /^END:VCARD/im;
const COMPONENT_PATTERN = /((?:\\.|[^;\\])*);/g;
const MULTILINE_QUOTED_PRINTABLE_PATTERN = /^[^:\n]*QUOTED-PRINTABLE[^:\n]*:(?:.*=[ \t]*\n)+.*/gim;

// Android also indents the next line when it breaks inside a UTF-8 character.
const SOFT_LINE_BREAK_PATTERN = /[=][ \t]*\n(?: (?==[89AB]))?/g;

// A line break inside a value, where the next line is neither indented nor a property.
const UNESCAPED_LINE_BREAK_PATTERN = /\n+(?![ \t\n]|$|[\w.-]+(?:;[^:\n]*)?:)/g;

const FIELDS_BY_PROPERTY_NAME = {fn: 'name', tel: 'phone', email: 'email', bday: 'birthDate', note: 'notes'};
const LABEL_PROPERTY_NAMES = ['xAbLabel', 'xAblabel'];
const STRUCTURED_PROPERTY_NAMES = ['org', 'adr'];

/** They describe the card's other properties, or are read with them. */
const SYNTAX_PROPERTY_NAMES = ['version', 'n', ...LABEL_PROPERTY_NAMES, 'xAbadr', 'xAbShowAs'];
const BOOKKEEPING_PROPERTY_NAMES = ['photo', 'logo', 'sound', 'key', 'uid', 'xAbuid', 'rev', 'prodid'];

/**
 * @param {VCard.Property} property vcf stores a parameter without a name as a type.
 * @param {string} type In lowercase.
 */
function hasType(property, type) {
  return [property.type].flat().includes(type);
}

function decodeTransferEncoding(property) {
  const value = property.valueOf() ?? '';
  const isQuotedPrintable = /quoted-printable/i.test(property.encoding) || hasType(property, 'quoted-printable');
  return isQuotedPrintable
    ? new TextDecoder(property.charset).decode(isomorphicEncode(quotedPrintable.decode(value)))
    : value;
}

function unescapeText(text) {
  return text.replace(/\\([n,;:\\])/gi, (_match, character) => (/n/i.test(character) ? '\n' : character)).trim();
}

/**
 * @param {VCard.Property} property
 * @returns {string} Its text.
 */
function decodeProperty(property) {
  return unescapeText(decodeTransferEncoding(property).replace(/\r\n/g, '\n'));
}

/**
 * @param {VCard.Property} property A structured property, such as N.
 * @returns {string[]} The text of each component.
 */
function decodeComponents(property) {
  const matches = `${decodeTransferEncoding(property)};`.matchAll(COMPONENT_PATTERN);
  return Array.from(matches, ([, component]) => unescapeText(component));
}

function getPriority(property) {
  const isMobile = hasType(property, 'cell') || hasType(property, 'iphone');
  const isPreferred = hasType(property, 'pref') || property.pref === '1';
  return (isMobile ? 2 : 0) + (isPreferred ? 1 : 0);
}

/**
 * Returns each property with its name, mobile and preferred ones first. vcf requires CRLF, and drops a line that
 * continues a value without an indent.
 */
function parseCard(cardBody) {
  const endIndex = cardBody.search(CARD_END_PATTERN);
  if (endIndex < 0) {
    throw new SyntaxError('cardBody has no END:VCARD line');
  }
  const lines = cardBody
    .slice(0, endIndex)
    .replace(MULTILINE_QUOTED_PRINTABLE_PATTERN, value => value.replace(SOFT_LINE_BREAK_PATTERN, ''))
    .replace(UNESCAPED_LINE_BREAK_PATTERN, '\\n');
  const card = new VCard().parse(`BEGIN:VCARD${lines}\nEND:VCARD`.replace(/\n/g, '\r\n'));
  return Object.entries(card.data)
    .flatMap(([name, properties]) => [properties].flat().map(property => ({name, property})))
    .sort((first, second) => getPriority(second.property) - getPriority(first.property));
}

function getPropertyTitle(propertyName) {
  return strings.clientImport.vCardTitles[propertyName] ?? capitalize(lowerCase(propertyName).replace(/^x /, ''));
}

/** Apple names a property by an X-ABLabel in its group, such as `_$!<HomePage>!$_` or the user's own word. */
function findGroupLabel({group}, properties) {
  const label =
    group && properties.find(({name, property}) => property.group === group && LABEL_PROPERTY_NAMES.includes(name));
  return label && decodeProperty(label.property).replace(/^_\$!<|>!\$_$/g, '');
}

function createLabeledCell(title, text) {
  return {field: hasAllergyWord(title) ? 'allergies' : 'notes', title, text};
}

function readCells({name: propertyName, property}, properties) {
  const text = STRUCTURED_PROPERTY_NAMES.includes(propertyName)
    ? decodeComponents(property).filter(Boolean).join(', ')
    : decodeProperty(property).replace(/^(tel|x-apple):/i, '');
  if (hasType(property, 'instagram') || (propertyName === 'url' && /instagram\.com\//i.test(text))) {
    return [{field: 'handle', title: '', text: property.xUser ?? text}];
  }
  const label = findGroupLabel(property, properties);
  const field = FIELDS_BY_PROPERTY_NAME[propertyName];
  const isFax = hasType(property, 'fax');
  if (!field || isFax) {
    return [createLabeledCell(label || getPropertyTitle(isFax ? 'fax' : propertyName), text)];
  }
  const cell = {field, title: '', text};
  return label && isCustomLabel(label) ? [cell, createLabeledCell(label, text)] : [cell];
}

/** N is added when FN lacks a part of it. A card without either is named after its company. */
function addMissingName(cells, properties) {
  const formattedName = cells.find(cell => cell.field === 'name')?.text ?? '';
  const structuredName = properties.find(({name}) => name === 'n')?.property;
  const [lastName, firstName, middleName] = structuredName ? decodeComponents(structuredName) : [];
  const nameParts = [firstName, middleName, lastName].filter(Boolean);
  if (nameParts.some(part => !formattedName.includes(part))) {
    return [...cells, {field: 'name', title: '', text: nameParts.join(' ')}];
  }
  return formattedName
    ? cells
    : cells.map(cell => (cell.title === getPropertyTitle('org') ? {...cell, field: 'name', title: ''} : cell));
}

function readCard(cardBody, number) {
  try {
    const properties = parseCard(cardBody);
    const propertyNames = properties.map(({name}) => name);
    const cells = properties
      .filter(({name}) => !SYNTAX_PROPERTY_NAMES.includes(name) && !BOOKKEEPING_PROPERTY_NAMES.includes(name))
      .flatMap(property => readCells(property, properties))
      .filter(cell => cell.text);
    return {contact: {number, cells: addMissingName(cells, properties)}, propertyNames};
  } catch {
    // The preview lists the card as damaged.
    return {contact: {number, cells: [], errorCode: 'invalid_card'}, propertyNames: []};
  }
}

/** @param {string} text */
export function isVCardText(text) {
  return CARD_START_PATTERN.test(text);
}

/**
 * @param {string} text vCards of version 2.1, 3.0 or 4.0, with LF line endings.
 * @returns {import('./readImportFile').ImportSource} A contact for each card. A damaged one does not affect the others.
 */
export function readVCards(text) {
  const [, ...cardBodies] = text.split(CARD_START_PATTERN);
  assertContactCount(cardBodies.length);
  const cards = cardBodies.map((cardBody, cardIndex) => readCard(cardBody, cardIndex + 1));
  const omittedNames = BOOKKEEPING_PROPERTY_NAMES.filter(name => cards.some(card => card.propertyNames.includes(name)));
  return {contacts: cards.map(card => card.contact), omittedTitles: [...new Set(omittedNames.map(getPropertyTitle))]};
}
