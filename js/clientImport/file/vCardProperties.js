import {isomorphicEncode, TextDecoder} from '@exodus/bytes/encoding-lite.js';
import quotedPrintable from 'quoted-printable';

const COMPONENT_PATTERN = /((?:\\.|[^;\\])*);/g;

/**
 * @param {object} property A property parsed by vcf, which stores a parameter without a name as a type.
 * @param {string} type In lowercase.
 */
export function hasType(property, type) {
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
 * @param {object} property A property parsed by vcf.
 * @returns {string} Its text.
 */
export function decodeProperty(property) {
  return unescapeText(decodeTransferEncoding(property).replace(/\r\n/g, '\n'));
}

/**
 * @param {object} property A structured property parsed by vcf, such as N.
 * @returns {string[]} The text of each component.
 */
export function decodeComponents(property) {
  const matches = `${decodeTransferEncoding(property)};`.matchAll(COMPONENT_PATTERN);
  return Array.from(matches, ([, component]) => unescapeText(component));
}
