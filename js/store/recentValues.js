import {RECENT_VALUES_KEY} from './keys';
import {compareStrings} from './ordering';

const FIELD_NAMES = ['styleName', 'glue', 'products'];
const MAX_VALUE_COUNT = 8;

function mapFields(getValue) {
  return Object.fromEntries(FIELD_NAMES.map(fieldName => [fieldName, getValue(fieldName)]));
}

function mergeEntries(entries, lashSets, fieldName) {
  const entriesByValue = new Map(entries.map(entry => [entry.value, entry]));
  for (const {[fieldName]: value, updatedAt} of lashSets) {
    if (value && updatedAt > (entriesByValue.get(value)?.usedAt ?? '')) {
      entriesByValue.set(value, {value, usedAt: updatedAt});
    }
  }
  return [...entriesByValue.values()]
    .sort((left, right) => compareStrings(right.usedAt, left.usedAt))
    .slice(0, MAX_VALUE_COUNT);
}

/** Records the style names, glues and products of `lashSets` as used at each set's `updatedAt`. */
export async function addRecentValues(transaction, lashSets) {
  const storedEntries = await transaction.read(RECENT_VALUES_KEY);
  const mergedEntries = mapFields(fieldName => mergeEntries(storedEntries?.[fieldName] ?? [], lashSets, fieldName));
  transaction.set(RECENT_VALUES_KEY, mergedEntries);
}

/** @returns {Promise<{styleName: string[], glue: string[], products: string[]}>} Most recent first. */
export async function readRecentValues(transaction) {
  const storedEntries = await transaction.read(RECENT_VALUES_KEY);
  return mapFields(fieldName => storedEntries?.[fieldName].map(entry => entry.value) ?? []);
}
