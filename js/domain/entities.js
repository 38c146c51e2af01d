import {LIMITS} from '../api/generated/constants';

/** @typedef {import('../Types').Entity} Entity */

/**
 * Every type of record that is synced, parents before their children. `pageProperty` is its array in a page of
 * `GET /sync`, and `parent.idField` is the field in which a record names its parent. A record that `isPhoto` has a
 * file, and reaches the server as an upload.
 *
 * @type {Record<Entity, {pageProperty: string, parent?: {entity: Entity, idField: string}, isPhoto?: true, maxCountPerParent?: number}>}
 */
export const ENTITIES = {
  client: {pageProperty: 'clients'},
  lashSet: {pageProperty: 'lashSets', parent: {entity: 'client', idField: 'clientId'}},
  patchTest: {pageProperty: 'patchTests', parent: {entity: 'client', idField: 'clientId'}},
  photo: {
    pageProperty: 'photos',
    parent: {entity: 'lashSet', idField: 'setId'},
    isPhoto: true,
    maxCountPerParent: LIMITS.photoCountPerSet,
  },
  formPhoto: {
    pageProperty: 'formPhotos',
    parent: {entity: 'client', idField: 'clientId'},
    isPhoto: true,
    maxCountPerParent: LIMITS.formPhotoCountPerClient,
  },
  savedMap: {pageProperty: 'savedMaps'},
};

/** @type {Entity[]} */
export const ENTITY_NAMES = Object.keys(ENTITIES);

/**
 * @param {Entity} entity
 * @param {import('../Types').StoredRecord} record
 * @returns {{entity: Entity, id: string} | undefined} Undefined when `entity` has no parent.
 */
export function getParentReference(entity, record) {
  const {parent} = ENTITIES[entity];
  return parent && {entity: parent.entity, id: record[parent.idField]};
}

/**
 * @param {Entity} parentEntity
 * @returns {Entity[]}
 */
export function listChildEntities(parentEntity) {
  return ENTITY_NAMES.filter(entity => ENTITIES[entity].parent?.entity === parentEntity);
}
