// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export interface paths {
  '/auth/google': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchange a Google ID token for a session, creating the account on first use */
    post: operations['signInWithGoogle'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/refresh': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Issue a new session token
     * @description Fails with `unauthenticated` when the session has ended, and with `account_deleted` when its account has.
     */
    post: operations['refreshSession'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** End the session and close its WebSockets */
    post: operations['signOut'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Read the records that changed after a cursor
     * @description A first pull returns clients, patch tests, saved maps, sets, photos and form photos in that order, with children
     *     grouped by parent. Records that change after it starts follow in revision order, as in every later pull, so a
     *     child can arrive before its parent. A page holds at most `syncPageItemCount` records and ends with the record
     *     that reaches `pullPageBytes`. The last page can be empty.
     *
     *     A cursor that the server cannot locate, because the database was restored from a backup or because an earlier
     *     release issued it, starts a full pull with `isHistoryLost`. That pull can be older than the device's records,
     *     so the device first sends them again: see `lostCursor` in `PushRequest`.
     */
    get: operations['pullRecords'];
    put?: never;
    /**
     * Apply changes in order, each with its own result
     * @description The body holds at most `syncPageItemCount` changes, `pushBodyBytes` bytes and `pushObjectCount` JSON objects.
     *     A larger one fails with `payload_too_large` and applies nothing: send its changes in smaller pushes. The app
     *     ends a push with the change that reaches `pushBatchBytes`.
     *
     *     **Concurrent edits.** The newest `updatedAt` wins each field. In a field with `x-reviewable`, the losing value
     *     stays in the record's `supersededValues` until a change reviews it, unless the winner's `previousValues` shows
     *     that its author saw it. A change that would take them past `supersededValueBytes`, or a client's past
     *     `clientSupersededValueBytes`, is rejected with `review_required`, and applies after a review.
     *
     *     **Allergies.** Send `hasAllergy` and `allergyDetails` together. When a change and its record disagree on the
     *     flag, the flagged side wins both fields whatever the timestamps. The exception is a change that turns the flag
     *     off while seeing it: its `previousValues` has the flag and the current details, and no allergy details are
     *     superseded. Without `previousValues`, its `allergyDetails` must be the current ones or empty.
     *
     *     **Moves.** An upsert with another `clientId` moves a set, a patch test or a form photo, within the limits of
     *     that client. A move to a deleted client is ignored, and the rest of the change is applied.
     *
     *     **Rejections.** A change is rejected with `validation_failed`, `record_not_found`, `parent_not_found`,
     *     `free_limit_exceeded`, `photo_limit_exceeded`, `record_limit_exceeded`, `review_required` or `delete_outdated`.
     *     Any change to a deleted record is applied and alters nothing.
     */
    post: operations['pushChanges'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync/events': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Open a WebSocket that announces changes
     * @description The first message is a `SubscribeMessage`. The server then sends one `Event` when the subscription is active
     *     and one after each change. It closes with code 4401 when the token is invalid, expires or is revoked.
     */
    get: operations['subscribeToEvents'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clients/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete a client with its sets, patch tests and photos, as a `delete` change does */
    delete: operations['deleteClient'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/photos': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Add a JPEG to a set as a photo, or to a client as a form photo
     * @description A repeated upload returns the first result. Fails with `invalid_photo`, `payload_too_large`,
     *     `photo_limit_exceeded`, `parent_not_found` (the set or client is not on the server) or `record_deleted` (the
     *     photo or its parent is deleted).
     */
    post: operations['uploadPhoto'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/photos/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download a photo or a form photo */
    get: operations['getPhoto'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/billing/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Verify a subscription with its store and update the account's Pro status
     * @description Fails with `invalid_receipt`, `purchase_owned_by_another_account` or `service_unavailable`.
     */
    post: operations['verifyPurchase'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete the account with all its records, photos and sessions */
    delete: operations['deleteAccount'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/exports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create a download URL for all of the account's data */
    post: operations['createExport'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/exports/{token}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download an export */
    get: operations['downloadExport'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/healthz': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Check that the process responds */
    get: operations['getLiveness'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    /** Check that the server is reachable from a device */
    head: operations['headLiveness'];
    patch?: never;
    trace?: never;
  };
  '/readyz': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Check that the replica can serve requests */
    get: operations['getReadiness'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /**
     * @description | Status | Codes |
     *     | --- | --- |
     *     | 400 | `invalid_request`, `validation_failed`, `invalid_photo`, `invalid_receipt` |
     *     | 401 | `unauthenticated`, `account_deleted` |
     *     | 404 | `record_not_found`, `parent_not_found`, `route_not_found` |
     *     | 409 | `free_limit_exceeded`, `photo_limit_exceeded`, `record_limit_exceeded`, `review_required`, `delete_outdated`, `history_lost`, `purchase_owned_by_another_account` |
     *     | 410 | `record_deleted` |
     *     | 413 | `payload_too_large` |
     *     | 429 | `rate_limited` |
     *     | 500 | `internal_error` |
     *     | 503 | `service_unavailable` |
     * @enum {string}
     */
    ErrorCode:
      | 'invalid_request'
      | 'validation_failed'
      | 'invalid_photo'
      | 'invalid_receipt'
      | 'unauthenticated'
      | 'account_deleted'
      | 'record_not_found'
      | 'parent_not_found'
      | 'route_not_found'
      | 'free_limit_exceeded'
      | 'photo_limit_exceeded'
      | 'record_limit_exceeded'
      | 'review_required'
      | 'delete_outdated'
      | 'history_lost'
      | 'purchase_owned_by_another_account'
      | 'record_deleted'
      | 'payload_too_large'
      | 'rate_limited'
      | 'internal_error'
      | 'service_unavailable';
    Error: {
      code: components['schemas']['ErrorCode'];
      /** @description Technical English that never quotes record content. */
      message: string;
    };
    ErrorResponse: {
      error: components['schemas']['Error'];
    };
    /**
     * Format: date-time
     * @description RFC 3339 in UTC with milliseconds.
     * @example 2026-09-14T10:30:00.000Z
     */
    Timestamp: string;
    User: {
      /** @description The subject of the Google ID token. */
      id: string;
      /**
       * Format: uuid
       * @description Random. Signing up again after a deletion gives a new one.
       */
      accountId: string;
      email: string;
      createdAt: components['schemas']['Timestamp'];
      isPro: boolean;
      proCheckedAt: components['schemas']['Timestamp'];
    };
    SignInRequest: {
      idToken: string;
      /**
       * @description The accounts whose records the device still holds. If a restore discarded the user's account, the new one
       *     takes the id that is listed with the user's email, so that the device sends those records again.
       */
      keptAccounts?: {
        /** Format: uuid */
        accountId: string;
        email: string;
      }[];
    };
    SignInResponse: {
      /** @description Valid for 15 minutes. */
      sessionToken: string;
      /** @description Valid for 90 days from its last use. */
      refreshToken: string;
      user: components['schemas']['User'];
    };
    RefreshRequest: {
      /** Format: uuid */
      accountId: string;
      refreshToken: string;
    };
    RefreshResponse: {
      sessionToken: string;
    };
    ClientFields: {
      /** @description The pattern needs one visible character. In JavaScript it takes the `u` flag. */
      name?: string;
      phone?: string | null;
      email?: string | null;
      /** @description An Instagram name without its "@", or a short link such as `tiktok.com/@mara`. */
      handle?: string | null;
      /** @default false */
      hasAllergy: boolean;
      allergyDetails?: string | null;
      /** Format: date */
      allergyCheckedDate?: string | null;
      preferences?: string | null;
      notes?: string | null;
      /** @enum {string|null} */
      eyeShape?:
        | 'almond'
        | 'round'
        | 'hooded'
        | 'monolid'
        | 'upturned'
        | 'downturned'
        | 'deep_set'
        | 'close_set'
        | 'wide_set'
        | null;
      /** @enum {string|null} */
      lashCondition?: 'fine' | 'average' | 'strong' | 'sparse' | 'damaged' | null;
      healthConditions?:
        | (
            | 'contact_lenses'
            | 'glasses'
            | 'dry_eyes'
            | 'watery_eyes'
            | 'eye_surgery'
            | 'eye_infection'
            | 'pregnant'
            | 'medication'
          )[]
        | null;
      healthDetails?: string | null;
      /** Format: date */
      birthDate?: string | null;
      /** Format: date */
      consentDate?: string | null;
      /** @description Null until the client has been asked. */
      hasPhotoConsent?: boolean | null;
      /** @description An archived client counts toward the free limit. */
      isArchived?: boolean | null;
    };
    LashSetFields: {
      /**
       * Format: date
       * @description Not after today at UTC+14.
       */
      date?: string;
      styleName?: string | null;
      /** @enum {string} */
      type?: 'classic' | 'hybrid' | 'volume' | 'mega' | 'lift' | 'other';
      /** @enum {string|null} */
      visitType?: 'full' | 'infill' | 'removal' | null;
      products?: string | null;
      glue?: string | null;
      glueBatch?: string | null;
      durationMin?: number | null;
      retentionPercent?: number | null;
      humidityPercent?: number | null;
      notes?: string | null;
      map?: components['schemas']['LashMap'] | null;
      reactionDetails?: string | null;
      lift?: components['schemas']['Lift'] | null;
      tint?: components['schemas']['Tint'] | null;
    };
    Lift: {
      shieldSize?: string | null;
      liftingDurationMin?: number | null;
      settingDurationMin?: number | null;
    };
    Tint: {
      shade?: string | null;
      durationMin?: number | null;
    };
    PatchTestFields: {
      /** Format: date */
      date?: string;
      /** @enum {string} */
      result?: 'pending' | 'passed' | 'reacted' | 'declined';
      productName?: string | null;
      notes?: string | null;
    };
    SavedMapFields: {
      name?: string;
      map?: components['schemas']['LashMap'];
    };
    /**
     * @description Zones are unique by eye and index, and the strokes hold at most `mapPointCount` points in all. The layers, from
     *     `fanSize` to `bottom`, apply to both eyes, and are off when absent or null.
     */
    LashMap: {
      /** @enum {string|null} */
      presetKey?: 'natural' | 'doll' | 'cat' | 'squirrel' | 'open_eye' | null;
      zones: components['schemas']['LashMapZone'][];
      strokes: components['schemas']['LashMapStroke'][];
      /** @description Extensions per natural lash. */
      fanSize?: number | null;
      spikes?: components['schemas']['LashMapSpikes'] | null;
      classics?: components['schemas']['LashMapClassics'] | null;
      accent?: components['schemas']['LashMapAccent'] | null;
      bottom?: components['schemas']['LashMapBottom'] | null;
    };
    LashMapZone: {
      /**
       * @description The client's own left or right.
       * @enum {string}
       */
      eye: 'L' | 'R';
      /** @description 1 is the inner corner. */
      index: number;
      /** Format: double */
      lengthMm: number;
      /** @enum {string} */
      curl: 'J' | 'B' | 'C' | 'CC' | 'D' | 'DD' | 'L' | 'M';
      /** Format: double */
      thicknessMm: number;
    };
    LashMapSpikes: {
      /** @description On each eye. */
      count: number;
      /** Format: double */
      extraLengthMm: number;
      /** @enum {string} */
      curl: 'J' | 'B' | 'C' | 'CC' | 'D' | 'DD' | 'L' | 'M';
      /** Format: double */
      thicknessMm: number;
    };
    /** @description The single lashes of a hybrid set, at the lengths and curls of the zones. */
    LashMapClassics: {
      /** Format: double */
      thicknessMm: number;
    };
    /** @description Colored lashes in the zones from `startIndex` to `endIndex`, which is not the lower of the two. */
    LashMapAccent: {
      /** @enum {string} */
      color: 'brown' | 'purple' | 'blue' | 'green' | 'pink' | 'red' | 'white';
      /** @description 1 is the inner corner. */
      startIndex: number;
      /** @description 1 is the inner corner. */
      endIndex: number;
    };
    LashMapBottom: {
      /** Format: double */
      lengthMm: number;
      /** @enum {string} */
      curl: 'J' | 'B' | 'C' | 'CC' | 'D' | 'DD' | 'L' | 'M';
      /** Format: double */
      thicknessMm: number;
    };
    LashMapStroke: {
      color: string;
      /**
       * Format: double
       * @description In units of the 720 × 210 canvas.
       */
      width: number;
      /** @description `[x, y]` pairs, normalized to the canvas and rounded to 4 decimals. */
      points: number[][];
    };
    ClientReference: {
      /** Format: uuid */
      clientId: string;
    };
    ClientMove: {
      /**
       * Format: uuid
       * @description Moves the record to this client.
       */
      clientId?: string;
    };
    /** @description A value that lost to an edit whose author had not seen it. */
    SupersededValue: {
      /** @description Opaque. */
      id: string;
      field: string;
      /** @description A value of `field`. It is never null or empty. */
      value: unknown;
      updatedAt: components['schemas']['Timestamp'];
    };
    ValueIds: string[];
    /** @description Each property is absent when empty. A device keeps them with its record, for a `restore` change. */
    MergeState: {
      supersededValues?: components['schemas']['SupersededValue'][];
      /** @description When each field was last edited, unless that is `createdAt`. A device adds its own edits. */
      fieldUpdatedAt?: {
        [key: string]: components['schemas']['Timestamp'];
      };
      /**
       * @description The fields that a device sent again from release 1.0.0, whose `fieldUpdatedAt` may be later than their edit.
       *     An edit that loses to one is superseded, also without `x-reviewable`.
       */
      guessedFieldNames?: string[];
      /** @description The last `resolvedValueCount` values that a user saw and then replaced or reviewed. */
      resolvedValueIds?: components['schemas']['ValueIds'];
    };
    UpdateTimestamps: {
      updatedAt: components['schemas']['Timestamp'];
    };
    CreateTimestamps: {
      createdAt: components['schemas']['Timestamp'];
      updatedAt: components['schemas']['Timestamp'];
    };
    ClientCreate: components['schemas']['CreateTimestamps'] &
      WithRequired<components['schemas']['ClientFields'], 'name'>;
    ClientUpdate: components['schemas']['UpdateTimestamps'] & components['schemas']['ClientFields'];
    LashSetCreate: components['schemas']['CreateTimestamps'] &
      components['schemas']['ClientReference'] &
      WithRequired<components['schemas']['LashSetFields'], 'date' | 'type'>;
    LashSetUpdate: components['schemas']['UpdateTimestamps'] &
      components['schemas']['ClientMove'] &
      components['schemas']['LashSetFields'];
    PatchTestCreate: components['schemas']['CreateTimestamps'] &
      components['schemas']['ClientReference'] &
      WithRequired<components['schemas']['PatchTestFields'], 'date' | 'result'>;
    PatchTestUpdate: components['schemas']['UpdateTimestamps'] &
      components['schemas']['ClientMove'] &
      components['schemas']['PatchTestFields'];
    SavedMapCreate: components['schemas']['CreateTimestamps'] &
      WithRequired<components['schemas']['SavedMapFields'], 'name' | 'map'>;
    SavedMapUpdate: components['schemas']['UpdateTimestamps'] & components['schemas']['SavedMapFields'];
    FormPhotoUpdate: components['schemas']['UpdateTimestamps'] & components['schemas']['ClientMove'];
    ClientRestore: components['schemas']['ClientCreate'] & components['schemas']['MergeState'];
    LashSetRestore: components['schemas']['LashSetCreate'] & components['schemas']['MergeState'];
    PatchTestRestore: components['schemas']['PatchTestCreate'] & components['schemas']['MergeState'];
    SavedMapRestore: components['schemas']['SavedMapCreate'] & components['schemas']['MergeState'];
    PhotoRestore: components['schemas']['CreateTimestamps'];
    FormPhotoRestore: components['schemas']['CreateTimestamps'] &
      components['schemas']['ClientReference'] &
      components['schemas']['MergeState'];
    Change: {
      /**
       * Format: uuid
       * @description A change that repeats an applied id alters nothing.
       */
      id: string;
      /** @enum {string} */
      entity: 'client' | 'lashSet' | 'patchTest' | 'savedMap' | 'photo' | 'formPhoto';
      /**
       * Format: uuid
       * @description In lowercase.
       */
      entityId: string;
      /**
       * @description A `restore` sends a whole record again. It creates a missing record, and merges into an existing one the
       *     fields in its `fieldUpdatedAt`, each with its own timestamp. Only an upload creates a photo or a form photo,
       *     so the restore of a missing one is rejected with `record_not_found`.
       * @enum {string}
       */
      op: 'upsert' | 'delete' | 'restore';
      /**
       * @description An upsert with `createdAt` must match its entity's create schema, such as `ClientCreate`, any other upsert
       *     the update schema, and a restore the restore schema. A property that the schema does not list is rejected,
       *     and `null` clears a field. The payload of a delete is ignored.
       */
      payload?: {
        [key: string]: unknown;
      } | null;
      /**
       * @description In an update, what its author saw in each field of the payload. A field that has its previous value is not
       *     edited, and a superseded value that is a previous value counts as reviewed. An update without this property
       *     is taken to have seen each value that it replaces, except `allergyDetails`.
       */
      previousValues?: {
        [key: string]: unknown;
      };
      /** @description In an upsert, the superseded values to remove. An unknown id is ignored. */
      reviewedValueIds?: components['schemas']['ValueIds'];
      /**
       * @description In a delete: if the record or a live descendant has a later `updatedAt`, the delete is rejected with
       *     `delete_outdated` and is not to be sent again. A device sends the time of the delete, or the latest
       *     timestamp that it holds under the record if its clock is behind that.
       */
      unmodifiedSince?: components['schemas']['Timestamp'];
    };
    ChangeResult: {
      id: string;
      /** @enum {string} */
      status: 'applied' | 'rejected';
      error?: components['schemas']['Error'];
    };
    PushRequest: {
      /** @description Each item is validated by itself, so an invalid one is rejected and the others are applied. */
      changes: components['schemas']['Change'][];
      /** @description If the server cannot locate it, the push fails with `history_lost` and applies nothing. */
      cursor?: string;
      /**
       * @description The cursor that could not be located, in place of `cursor`, while a device sends a `restore` change for each
       *     record that the server had accepted. If the server issued it, those changes are exempt from the free limits.
       *     With a cursor of release 1.0.0, whose records have no `fieldUpdatedAt`, each field that differs from the
       *     server's counts as edited at `updatedAt`, unless the server may have edited it after that cursor and nothing
       *     shows a restore. A value that may be the newer one is then superseded, also in a field without `x-reviewable`.
       */
      lostCursor?: string;
    };
    PushResponse: {
      /**
       * @description The position of the request's `cursor`, or the start of a first pull, in a history that includes this push.
       *     A device that keeps it learns of a restore that discards the push, even if it has not pulled since.
       */
      cursor: string;
      results: components['schemas']['ChangeResult'][];
    };
    RecordMetadata: {
      /** Format: uuid */
      id: string;
      createdAt: components['schemas']['Timestamp'];
      updatedAt: components['schemas']['Timestamp'];
      /**
       * Format: date-time
       * @description Null on a live record.
       */
      deletedAt: string | null;
    };
    Client: components['schemas']['RecordMetadata'] &
      components['schemas']['MergeState'] &
      WithRequired<components['schemas']['ClientFields'], 'name' | 'hasAllergy'>;
    LashSet: components['schemas']['RecordMetadata'] &
      components['schemas']['MergeState'] &
      components['schemas']['ClientReference'] &
      WithRequired<components['schemas']['LashSetFields'], 'date' | 'type'>;
    PatchTest: components['schemas']['RecordMetadata'] &
      components['schemas']['MergeState'] &
      components['schemas']['ClientReference'] &
      WithRequired<components['schemas']['PatchTestFields'], 'date' | 'result'>;
    SavedMap: components['schemas']['RecordMetadata'] &
      components['schemas']['MergeState'] &
      WithRequired<components['schemas']['SavedMapFields'], 'name' | 'map'>;
    PhotoFile: {
      /** @description Two photos of one parent can share a position. */
      position: number;
      width: number;
      height: number;
      storageKey: string;
      /** @description A path on this server that needs the session token. */
      url: string;
      /**
       * @description Always `uploaded` in a response.
       * @enum {string}
       */
      uploadState: 'pending' | 'uploaded' | 'failed';
    };
    Photo: components['schemas']['RecordMetadata'] &
      components['schemas']['PhotoFile'] & {
        /** Format: uuid */
        setId: string;
      };
    /** @description A photo of a client's signed form or paper card. */
    FormPhoto: components['schemas']['RecordMetadata'] &
      components['schemas']['MergeState'] &
      components['schemas']['ClientReference'] &
      components['schemas']['PhotoFile'];
    /** @description A deleted record. It names its parent when the server knows it. */
    Tombstone: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      clientId?: string;
      /** Format: uuid */
      setId?: string;
      createdAt: components['schemas']['Timestamp'];
      updatedAt: components['schemas']['Timestamp'];
      deletedAt: components['schemas']['Timestamp'];
    };
    PullResponse: {
      clients: (components['schemas']['Client'] | components['schemas']['Tombstone'])[];
      lashSets: (components['schemas']['LashSet'] | components['schemas']['Tombstone'])[];
      photos: (components['schemas']['Photo'] | components['schemas']['Tombstone'])[];
      formPhotos: (components['schemas']['FormPhoto'] | components['schemas']['Tombstone'])[];
      patchTests: (components['schemas']['PatchTest'] | components['schemas']['Tombstone'])[];
      savedMaps: (components['schemas']['SavedMap'] | components['schemas']['Tombstone'])[];
      user: components['schemas']['User'];
      /** @description Opaque. */
      cursor: string;
      hasMore: boolean;
      /** @description True on the first page after a cursor that could not be located. */
      isHistoryLost: boolean;
    };
    SubscribeMessage: {
      sessionToken: string;
    };
    Event: {
      /** @enum {string} */
      type: 'records_changed';
    };
    /** @description It has exactly one of `setId` and `clientId`. */
    UploadPhotoRequest: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      setId?: string;
      /** Format: uuid */
      clientId?: string;
      /** Format: int32 */
      position: number;
      /** @description When the device added the photo. The default, and the latest, is the time of the upload. */
      createdAt?: components['schemas']['Timestamp'];
      /**
       * Format: binary
       * @description A baseline JPEG in YCbCr or grayscale, of at most `photoBytes` bytes and `photoSidePixels` pixels a side.
       */
      file: string;
    };
    UploadPhotoResponse: {
      /** Format: uuid */
      id: string;
      storageKey: string;
      url: string;
    };
    VerifyPurchaseRequest: {
      /** @enum {string} */
      billingProvider: 'app_store' | 'google_play';
      /** @description The transaction's JWS from the App Store, or the purchase token from Google Play. */
      receipt: string;
    };
    ProStatus: {
      isPro: boolean;
      checkedAt: components['schemas']['Timestamp'];
    };
    CreateExportResponse: {
      /** @description The URL of `downloadExport`. It needs no session token. */
      url: string;
    };
  };
  responses: {
    /** @description The request failed. `ErrorCode` lists the status of each code. */
    Failure: {
      headers: {
        /** @description With status 429, the seconds until the next attempt. */
        'Retry-After'?: number;
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['ErrorResponse'];
      };
    };
  };
  parameters: {
    RecordId: string;
  };
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  signInWithGoogle: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignInRequest'];
      };
    };
    responses: {
      /** @description The new session. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SignInResponse'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  refreshSession: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RefreshRequest'];
      };
    };
    responses: {
      /** @description The new session token. The refresh token stays valid for another 90 days. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RefreshResponse'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  signOut: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Both tokens of the session are revoked. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Failure'];
    };
  };
  pullRecords: {
    parameters: {
      query?: {
        /** @description The `cursor` of the previous page; absent on the first pull. */
        since?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description One page. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PullResponse'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  pushChanges: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PushRequest'];
      };
    };
    responses: {
      /** @description One result for each change, in the order of the request. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PushResponse'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  subscribeToEvents: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The WebSocket is open. */
      101: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Failure'];
    };
  };
  deleteClient: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['RecordId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The id is a tombstone, whether or not the client existed. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Failure'];
    };
  };
  uploadPhoto: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['UploadPhotoRequest'];
      };
    };
    responses: {
      /** @description The stored photo. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UploadPhotoResponse'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  getPhoto: {
    parameters: {
      query?: {
        /** @description `thumbnail` has a long edge of 400 px. */
        size?: 'thumbnail';
      };
      header?: never;
      path: {
        id: components['parameters']['RecordId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The JPEG. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': string;
        };
      };
      default: components['responses']['Failure'];
    };
  };
  verifyPurchase: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['VerifyPurchaseRequest'];
      };
    };
    responses: {
      /** @description The account's Pro status. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProStatus'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  deleteAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Only the account id remains. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Failure'];
    };
  };
  createExport: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description A URL that is valid for 5 minutes, or until the session ends. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CreateExportResponse'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  downloadExport: {
    parameters: {
      query?: {
        /** @description Today in the user's time zone, for the name of the file. The default is today in UTC. */
        date?: string;
      };
      header?: never;
      path: {
        token: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description A ZIP with `clients.csv`, `sets.csv`, `patch_tests.csv`, `records.json` and the photos. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/zip': string;
        };
      };
      default: components['responses']['Failure'];
    };
  };
  getLiveness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The process is running. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
    };
  };
  headLiveness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The process is running. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
    };
  };
  getReadiness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description PostgreSQL responds. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Failure'];
    };
  };
}
type WithRequired<T, K extends keyof T> = T & {
  [P in K]-?: T[P];
};
