import VCard from 'vcf';
import {assertContactCount} from './importLimits';
import {decodeComponents, decodeProperty, hasType} from './vCardProperties';

const CARD_START_PATTERN = /^[ \t\uFEFF]*BEGIN:VCARD[ \t]*$/im;
const CARD_END_PATTERN = /^END:VCARD/im;
const MULTILINE_QUOTED_PRINTABLE_PATTERN = /^[^:\n]*QUOTED-PRINTABLE[^:\n]*:(?:.*=[ \t]*\n)+/gim;

/** vcf requires CRLF, and does not join the soft line breaks of quoted-printable values. */
function parseCard(cardBody) {
  const endIndex = cardBody.search(CARD_END_PATTERN);
  if (endIndex < 0) {
    throw new SyntaxError('cardBody has no END:VCARD line');
  }
  const properties = cardBody
    .slice(0, endIndex)
    .replace(MULTILINE_QUOTED_PRINTABLE_PATTERN, lines => lines.replace(/[=][ \t]*\n/g, ''));
  return new VCard().parse(`BEGIN:VCARD${properties}\nEND:VCARD`.replace(/\n/g, '\r\n'));
}

function listProperties(card, propertyName) {
  return [card.data[propertyName] ?? []].flat();
}

function getPriority(property) {
  const isMobile = hasType(property, 'cell') || hasType(property, 'iphone');
  const isPreferred = hasType(property, 'pref') || property.pref === '1';
  return (isMobile ? 2 : 0) + (isPreferred ? 1 : 0);
}

function readValues(properties) {
  return properties
    .sort((first, second) => getPriority(second) - getPriority(first))
    .map(decodeProperty)
    .filter(Boolean);
}

function readNames(card) {
  const formattedNames = readValues(listProperties(card, 'fn'));
  const [structuredName] = listProperties(card, 'n');
  if (formattedNames.length > 0 || !structuredName) {
    return formattedNames;
  }
  const [lastName, firstName, middleName] = decodeComponents(structuredName);
  const name = [firstName, middleName, lastName].filter(Boolean).join(' ');
  return name ? [name] : [];
}

function readPhones(card) {
  const properties = listProperties(card, 'tel').filter(property => !hasType(property, 'fax'));
  return readValues(properties).map(phone => phone.replace(/^tel:/i, ''));
}

function readInstagramHandles(card) {
  return ['xSocialprofile', 'socialprofile', 'url']
    .flatMap(propertyName => listProperties(card, propertyName))
    .filter(property => hasType(property, 'instagram') || /instagram\.com\//i.test(property.valueOf()))
    .map(property => property.xUser ?? decodeProperty(property).replace(/^x-apple:/i, ''));
}

function readContact(cardBody, number) {
  try {
    const card = parseCard(cardBody);
    const values = {
      name: readNames(card),
      phone: readPhones(card),
      email: readValues(listProperties(card, 'email')),
      handle: readInstagramHandles(card),
      notes: readValues(listProperties(card, 'note')),
    };
    return {number, values};
  } catch {
    return {number, values: {}, errorCode: 'invalid_card'};
  }
}

/** @param {string} text */
export function isVCardText(text) {
  return CARD_START_PATTERN.test(text);
}

/**
 * @param {string} text vCards of version 2.1, 3.0 or 4.0, with LF line endings.
 * @returns {import('./readImportFile').Contact[]} One for each card. A damaged card does not affect the others.
 */
export function readVCardContacts(text) {
  const [, ...cardBodies] = text.split(CARD_START_PATTERN);
  assertContactCount(cardBodies.length);
  return cardBodies.map((cardBody, cardIndex) => readContact(cardBody, cardIndex + 1));
}
