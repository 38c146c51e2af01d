// Suggestions are read from the live sets and never stored, so they hold no text that was deleted or corrected.
import {compact, uniq} from 'es-toolkit';
import {compareNewestFirst} from '../../domain/ordering';
import {CHILDREN_TABLE} from '../schema';
import {getLiveChildEntries} from './childLists';
import {listIds} from './recordReads';

const RECENT_SET_COUNT = 50;
const MAX_VALUE_COUNT = 8;

/**
 * @param {string[]} clientIds The live clients, most recently seen first.
 * @returns {Promise<import('../../Types').RecentValues>}
 */
export async function readRecentValues(transaction, clientIds) {
  const recentClientIds = clientIds.slice(0, RECENT_SET_COUNT);
  await transaction.loadRows({[CHILDREN_TABLE]: recentClientIds});
  const entries = recentClientIds
    .flatMap(id => getLiveChildEntries(transaction, 'lashSet', id))
    .sort(compareNewestFirst);
  const lashSets = await transaction.readRows('lashSet', listIds(entries.slice(0, RECENT_SET_COUNT)));
  const listValues = fieldName => uniq(compact(lashSets.map(lashSet => lashSet[fieldName]))).slice(0, MAX_VALUE_COUNT);
  const setsWithBatch = lashSets.filter(lashSet => lashSet.glue && lashSet.glueBatch);
  const batchesByGlue = Object.fromEntries(setsWithBatch.reverse().map(({glue, glueBatch}) => [glue, glueBatch]));
  return {
    styleName: listValues('styleName'),
    glue: listValues('glue'),
    products: listValues('products'),
    batchesByGlue,
  };
}
