// The shapes that several directories share. The fields of a record are those of server/openapi.yaml.

/** @typedef {import('./api/generated/types').components['schemas']} Schemas */

/** @typedef {'client' | 'lashSet' | 'patchTest' | 'photo' | 'formPhoto' | 'savedMap'} Entity */

/**
 * @typedef {object} LocalFields What the store adds to the server's version of a record.
 * @property {boolean} [hasLocalEdit] True from a save until a pull replaces the record.
 */

/** @typedef {Schemas['User']} User */
/** @typedef {Schemas['Client'] & LocalFields} Client */
/** @typedef {Schemas['LashSet'] & LocalFields} LashSet */
/** @typedef {Schemas['PatchTest'] & LocalFields} PatchTest */
/** @typedef {Schemas['SavedMap'] & LocalFields} SavedMap */
/** @typedef {Schemas['LashMap']} LashMap */
/** @typedef {Schemas['Photo'] & {fileName?: string}} Photo Until its upload it has a `fileName` and a null `url`. */
/** @typedef {Schemas['FormPhoto'] & {fileName?: string}} FormPhoto */
/** @typedef {Client | LashSet | PatchTest | Photo | FormPhoto | SavedMap} StoredRecord */

/** @typedef {Record<string, *>} Fields Some of a record's fields, by name. */

/** @typedef {{id: string, fileName: string, width: number, height: number}} PhotoFile A photo without a record yet. */

/**
 * @typedef {object} ClientRecords A client's live records.
 * @property {LashSet[]} lashSets Newest first.
 * @property {PatchTest[]} patchTests Newest first.
 * @property {FormPhoto[]} formPhotos In order.
 * @property {Map<string, Photo[]>} photosBySetId An array, in order, for each of `lashSets`.
 */

/**
 * @typedef {object} LastSetSummary What the client list shows of a client's live sets.
 * @property {string} lashSetId
 * @property {string} lastSetAt The set's date, as YYYY-MM-DD.
 * @property {string | null} styleName
 * @property {string} type
 * @property {string | null} visitType
 * @property {number} setCount
 */

/**
 * @typedef {object} Draft The unsaved state of the Set editor.
 * @property {string} id Differs from that of every earlier draft, also of the same set.
 * @property {string} clientId
 * @property {string | null} lashSetId Null for a new set.
 * @property {string} [repeatSetId] The set that a new set repeats.
 * @property {Fields} formValues As the form holds them. For a saved set, only the changed ones.
 * @property {Fields} [previousValues] What the form showed when the user first changed each field.
 * @property {string} [mapName] The name of the map's preset or saved map, until the form next writes its values.
 * @property {PhotoFile[]} addedPhotos
 * @property {string[]} removedPhotoIds
 */

/**
 * @typedef {object} PendingChange
 * @property {string} id
 * @property {number} sequence The order of changes across all records.
 * @property {Entity} entity
 * @property {string} entityId
 * @property {'upsert' | 'delete' | 'restore'} op A `restore` holds a whole record that the server has lost.
 * @property {Fields} payload `updatedAt` and the changed fields. A create also has `createdAt`.
 * @property {Fields} [previousValues] For an update, what its author saw of each field.
 * @property {string[]} [reviewedValueIds] The superseded values that an update settles.
 * @property {string} [unmodifiedSince] For a delete, the time after which work under the record prevents it.
 * @property {number} attempts
 * @property {{code: string, message: string}} [error] Why the server last rejected the change.
 * @property {string} [clientId]
 * @property {string} [lashSetId]
 */

/**
 * @typedef {object} PendingUpload
 * @property {string} photoId
 * @property {'photo' | 'formPhoto'} entity
 * @property {string} parentId The set of a photo, or the client of a form photo.
 * @property {string} clientId
 * @property {number} position
 * @property {string} fileName
 * @property {string} createdAt
 * @property {number} attempts
 * @property {'pending' | 'failed'} uploadState
 * @property {string | null} errorCode
 */

/**
 * @typedef {object} UnsyncedItem A record with queued changes, or a photo that is not uploaded.
 * @property {Entity} entity
 * @property {string} recordId
 * @property {PendingChange['op'] | 'upload'} op
 * @property {string} [clientId] Absent for a saved map.
 * @property {string} [clientName]
 * @property {string} [lashSetId]
 * @property {Photo} [photo] Present for an upload.
 * @property {'pending' | 'rejected'} state
 * @property {string | null} errorCode
 */

/**
 * @typedef {object} SyncNotice
 * @property {string} id
 * @property {'workDiscarded' | 'deleteRefused'} type Another device's delete took unsynced work with it, or a delete of
 *   this device was undone because another device had newer work under the record.
 * @property {Entity} entity Of the deleted record.
 * @property {string | null} clientName Null for a saved map.
 */

/**
 * @typedef {object} RecentValues Suggestions from the latest sets, most recent first.
 * @property {string[]} styleName
 * @property {string[]} glue
 * @property {string[]} products
 * @property {Record<string, string>} batchesByGlue Each glue's latest batch.
 */

/**
 * @typedef {object} StoreEvent What one transaction changed.
 * @property {Set<string>} changedClientIds Clients that were added, edited or removed, or whose row in the list changed.
 * @property {Set<string>} changedParentIds Records with an added, edited or removed child.
 * @property {Set<string>} changedQueueIds Records whose queued changes or upload changed.
 * @property {Set<string>} changedTableNames The table of a record is named after its entity.
 */

/** @typedef {Awaited<ReturnType<typeof import('./store/openStore').openStore>>} Store */
/** @typedef {ReturnType<typeof import('./api/createApi').createApi>} Api */
/** @typedef {{apiUrl: string}} Config */
/** @typedef {Record<string, *>} RouteParams */
/** @typedef {import('react-native').StyleProp<import('react-native').ViewStyle>} Style */

/**
 * @typedef {ReturnType<typeof import('./platform/deviceAdapters').createDeviceAdapters> & {
 *   googleSignIn: ReturnType<typeof import('./platform/googleSignIn').createGoogleSignIn>,
 *   billing: import('./platform/billing').Billing,
 * }} Platform The adapters that the entry point passes to `App`.
 */

export {};
