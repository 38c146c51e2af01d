import {escapeRegExp, mapValues} from 'es-toolkit';
import {highlightText} from '../clients/search/highlightMatches';
import {foldSearchText} from '../clients/search/parseQuery';
import {foldText, normalizeText} from '../domain/text';
import {strings} from '../strings';

/** @typedef {'client' | 'lashSet' | 'patchTest'} SearchedEntity */

const {searchedFieldLabels, formatBottle} = strings.recordSearch;

const SEARCHED_FIELDS = mapValues(searchedFieldLabels, labels => Object.keys(labels));

// In characters: the context before a match that is far into a text, and the length of the whole excerpt.
const EXCERPT_LEAD_LENGTH = 12;
const EXCERPT_LENGTH = 100;

function createPattern(word) {
  // The "7" of "Onyx 7" must not match the batch "L2617".
  if (/^\d{1,2}$/.test(word)) {
    return new RegExp(`(?<!\\d)${word}(?!\\d)`);
  }
  // The searched text has no hyphens. "cat-eye" finds "cat-eye", "cateye" and "cat eye".
  return new RegExp(
    word
      .split(/[-\u2010]/)
      .filter(Boolean)
      .map(escapeRegExp)
      .join(' ?'),
  );
}

/**
 * @param {string} query The text of the search field.
 * @returns {RegExp[]} One for each word, without regard to case, accents and hyphens.
 */
export function parsePatterns(query) {
  const words = foldText(normalizeText(query) ?? '').split(/[\s,]+/);
  return words.filter(word => foldSearchText(word) !== '').map(createPattern);
}

/**
 * @param {SearchedEntity} entity
 * @param {import('../Types').StoredRecord} record
 * @param {RegExp[]} patterns
 * @returns {boolean} Whether each of `patterns` is in some searched field of `record`.
 */
export function isRecordMatch(entity, record, patterns) {
  const text = foldSearchText(SEARCHED_FIELDS[entity].map(name => record[name]).join(' | '));
  return patterns.every(pattern => pattern.test(text));
}

/** The searched fields as lines. A batch shares the line of its glue, since together they name a bottle. */
function listLines(entity, record) {
  const texts = {...record, glue: formatBottle(record.glue, record.glueBatch), glueBatch: null};
  return SEARCHED_FIELDS[entity]
    .filter(name => texts[name])
    .map(name => ({label: searchedFieldLabels[entity][name], text: texts[name].replace(/\s+/g, ' ')}));
}

function cutExcerpt(text, matchOffset) {
  const characters = Array.from(text);
  const earliestStart = matchOffset > 2 * EXCERPT_LEAD_LENGTH ? matchOffset - EXCERPT_LEAD_LENGTH : 0;
  const nextWordStart = characters.indexOf(' ', earliestStart) + 1;
  const start = earliestStart > 0 && nextWordStart > 0 && nextWordStart <= matchOffset ? nextWordStart : earliestStart;
  const end = start + EXCERPT_LENGTH;
  return (start > 0 ? '…' : '') + characters.slice(start, end).join('') + (end < characters.length ? '…' : '');
}

/**
 * @param {SearchedEntity} entity
 * @param {import('../Types').StoredRecord} record A match of `patterns`.
 * @param {RegExp[]} patterns
 * @returns {import('../clients/search/highlightMatches').TextSegment[]} Excerpts that together show every pattern.
 */
export function quoteMatches(entity, record, patterns) {
  const segments = [];
  let remainingPatterns = patterns;
  for (const {label, text} of listLines(entity, record)) {
    const foldedText = foldSearchText(text);
    const matches = remainingPatterns.map(pattern => pattern.exec(foldedText));
    const foundMatches = matches.filter(Boolean);
    if (foundMatches.length > 0) {
      const prefix = (segments.length > 0 ? ' · ' : '') + (label ? `${label}: ` : '');
      const excerpt = cutExcerpt(text, Math.min(...foundMatches.map(match => match.index)));
      segments.push(
        {text: prefix, isMatch: false},
        ...highlightText(
          excerpt,
          foundMatches.map(match => match[0]),
        ),
      );
      remainingPatterns = remainingPatterns.filter((_, index) => !matches[index]);
    }
  }
  return segments;
}
