import {getUsername} from '../../domain/socialProfiles';
import {foldSearchText} from './parseQuery';
import {getDigits, getIndexedDigits, maskBracketedZero} from './phoneDigits';

/** @typedef {{text: string, isMatch: boolean}} TextSegment */

/** Folding changes lengths ("ß" becomes "ss"), so each folded code unit is mapped back to its character. */
function findMatchedIndexes(foldedCharacters, terms) {
  const foldedText = foldedCharacters.join('');
  const characterIndexes = foldedCharacters.flatMap((folded, index) => Array(folded.length).fill(index));
  const matchedIndexes = new Set();
  for (const term of terms.filter(candidate => foldedText.includes(candidate))) {
    const offset = foldedText.indexOf(term);
    const lastIndex = characterIndexes[offset + term.length - 1];
    for (let index = characterIndexes[offset]; index <= lastIndex; index++) {
      matchedIndexes.add(index);
    }
  }
  return matchedIndexes;
}

function splitIntoSegments(characters, matchedIndexes) {
  const segments = [];
  characters.forEach((character, index) => {
    const isMatch = matchedIndexes.has(index);
    if (segments.at(-1)?.isMatch === isMatch) {
      segments.at(-1).text += character;
    } else {
      segments.push({text: character, isMatch});
    }
  });
  return segments;
}

/** @returns {TextSegment[]} `text`, split at the first occurrence of each of the folded `terms`. */
export function highlightText(text, terms) {
  // NFC keeps an accent in the same character as its letter.
  const characters = Array.from(text.normalize('NFC'));
  return splitIntoSegments(characters, findMatchedIndexes(characters.map(foldSearchText), terms));
}

function highlightPhone(phone, terms) {
  // A term that matched the national form starts with a zero that `phone` does not show.
  const visibleTerms = terms.map(term => (getDigits(phone).includes(term) ? term : term.replace(/^0(?=\d)/, '')));
  const digits = Array.from(maskBracketedZero(phone), getDigits);
  return splitIntoSegments(Array.from(phone), findMatchedIndexes(digits, visibleTerms));
}

function highlightContact({name, phone, email, handle}, terms) {
  const contactTerm = terms.find(term => !foldSearchText(name).includes(term));
  if (contactTerm === undefined) {
    return null;
  }
  if (phone && getIndexedDigits(phone).some(digits => digits.includes(contactTerm))) {
    return highlightPhone(phone, terms);
  }
  const contactText = [handle && `@${getUsername(handle)}`, email].find(
    text => text && foldSearchText(text).includes(contactTerm),
  );
  return contactText ? highlightText(contactText, terms) : null;
}

/**
 * @param {{name: string, phone?: string, email?: string, handle?: string}} client
 * @param {string[]} terms A result of `parseQuery`.
 * @returns {{nameSegments: TextSegment[], contactSegments: TextSegment[] | null}} `contactSegments` is the phone,
 *   handle or email that contains a term which the name does not.
 */
export function highlightMatches(client, terms) {
  if (terms.length === 0) {
    return {nameSegments: [{text: client.name, isMatch: false}], contactSegments: null};
  }
  return {nameSegments: highlightText(client.name, terms), contactSegments: highlightContact(client, terms)};
}
