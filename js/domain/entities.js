import {LIMITS} from '../api/generated/constants';

/** @typedef {import('../Types').Entity} Entity */

/**
 * @typedef {object} EntityDefinition
 * @property {string} pageProperty Its array in a page of `GET /sync`.
 * @property {string} [schemaName] The generated schema of the fields that a user edits.
 * @property {{entity: Entity, idField: string}} [parent] `idField` is the field in which a record names its parent.
 * @property {true} [isPhoto] A photo has a file, and reaches the server as an upload.
 * @property {number} [maxCountPerParent] Of photos.
 */

/**
 * Every type of record that is synced, parents before their children.
 *
 * @type {Record<Entity, EntityDefinition>}
 */
export const ENTITIES = {
  client: {pageProperty: 'clients', schemaName: 'ClientFields'},
  lashSet: {pageProperty: 'lashSets', schemaName: 'LashSetFields', parent: {entity: 'client', idField: 'clientId'}},
  patchTest: {
    pageProperty: 'patchTests',
    schemaName: 'PatchTestFields',
    parent: {entity: 'client', idField: 'clientId'},
  },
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
  savedMap: {pageProperty: 'savedMaps', schemaName: 'SavedMapFields'},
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
