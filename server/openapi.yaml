openapi: 3.0.3
info:
  title: Lashfolio API
  version: 1.0.0
  description: |
    The API between the Lashfolio app and its server. Every record belongs to one account, and a record of another
    account is treated as one that does not exist. String lengths count Unicode code points, and no string may contain
    U+0000. `npm run generate:api` generates the server's routes and the app's types and constants from this file.

    On each replica an account may run `concurrentPushCount` pushes, `concurrentPullCount` pulls,
    `concurrentUploadCount` uploads and `concurrentExportCount` export downloads at once. Its running pushes also share
    `pushBodyBytes`, of which each takes at least a quarter. A request past one of these limits is refused at once with
    `rate_limited` and has no effect: repeat it after `Retry-After`.

x-limits:
  freeClientCount: 5
  freeSetCountPerClient: 10
  photoCountPerSet: 12
  formPhotoCountPerClient: 12
  # These three apply to every plan, and are far above real use. Past one, a change fails with `record_limit_exceeded`.
  savedMapCount: 200
  patchTestCountPerClient: 200
  # Deletes of ids that the account never had, and creates under a deleted client. Each leaves a tombstone.
  unknownDeleteCount: 10000
  supersededValueBytes: 262144
  # A device stores several clients in one value of limited size.
  clientSupersededValueBytes: 65536
  resolvedValueCount: 20
  mapPointCount: 5000
  syncPageItemCount: 500
  pushBatchBytes: 524288
  # A page is gzipped and a push is not, so both take about the same time on a slow network.
  pullPageBytes: 1048576
  pushBodyBytes: 2097152
  pushObjectCount: 50000
  photoBytes: 10485760
  photoSidePixels: 2048
  concurrentPushCount: 4
  concurrentPullCount: 8
  concurrentUploadCount: 2
  concurrentExportCount: 2

security:
  - sessionToken: []

paths:
  /auth/google:
    post:
      operationId: signInWithGoogle
      summary: Exchange a Google ID token for a session, creating the account on first use
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignInRequest'}
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignInResponse'}
        default: {$ref: '#/components/responses/Failure'}

  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Issue a new session token
      description: Fails with `unauthenticated` when the session has ended, and with `account_deleted` when its account has.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RefreshRequest'}
      responses:
        '200':
          description: The new session token. The refresh token stays valid for another 90 days.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RefreshResponse'}
        default: {$ref: '#/components/responses/Failure'}

  /auth/logout:
    post:
      operationId: signOut
      summary: End the session and close its WebSockets
      responses:
        '204':
          description: Both tokens of the session are revoked.
        default: {$ref: '#/components/responses/Failure'}

  /sync:
    get:
      operationId: pullRecords
      summary: Read the records that changed after a cursor
      description: |
        A first pull returns clients, patch tests, saved maps, sets, photos and form photos in that order, with children
        grouped by parent. Records that change after it starts follow in revision order, as in every later pull, so a
        child can arrive before its parent. A page holds at most `syncPageItemCount` records and ends with the record
        that reaches `pullPageBytes`. The last page can be empty.

        A cursor that the server cannot locate, because the database was restored from a backup or because an earlier
        release issued it, starts a full pull with `isHistoryLost`. That pull can be older than the device's records,
        so the device first sends them again: see `lostCursor` in `PushRequest`.
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous page; absent on the first pull.
          schema: {type: string, x-go-type-skip-optional-pointer: true}
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PullResponse'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: pushChanges
      summary: Apply changes in order, each with its own result
      description: |
        The body holds at most `syncPageItemCount` changes, `pushBodyBytes` bytes and `pushObjectCount` JSON objects.
        A larger one fails with `payload_too_large` and applies nothing: send its changes in smaller pushes. The app
        ends a push with the change that reaches `pushBatchBytes`.

        **Concurrent edits.** The newest `updatedAt` wins each field. In a field with `x-reviewable`, the losing value
        stays in the record's `supersededValues` until a change reviews it, unless the winner's `previousValues` shows
        that its author saw it. A change that would take them past `supersededValueBytes`, or a client's past
        `clientSupersededValueBytes`, is rejected with `review_required`, and applies after a review.

        **Allergies.** Send `hasAllergy` and `allergyDetails` together. When a change and its record disagree on the
        flag, the flagged side wins both fields whatever the timestamps. The exception is a change that turns the flag
        off while seeing it: its `previousValues` has the flag and the current details, and no allergy details are
        superseded. Without `previousValues`, its `allergyDetails` must be the current ones or empty.

        **Moves.** An upsert with another `clientId` moves a set, a patch test or a form photo, within the limits of
        that client. A move to a deleted client is ignored, and the rest of the change is applied.

        **Rejections.** A change is rejected with `validation_failed`, `record_not_found`, `parent_not_found`,
        `free_limit_exceeded`, `photo_limit_exceeded`, `record_limit_exceeded`, `review_required` or `delete_outdated`.
        Any change to a deleted record is applied and alters nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PushRequest'}
      responses:
        '200':
          description: One result for each change, in the order of the request.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PushResponse'}
        default: {$ref: '#/components/responses/Failure'}

  /sync/events:
    get:
      operationId: subscribeToEvents
      summary: Open a WebSocket that announces changes
      description: |
        The first message is a `SubscribeMessage`. The server then sends one `Event` when the subscription is active
        and one after each change. It closes with code 4401 when the token is invalid, expires or is revoked.
      security: []
      responses:
        '101':
          description: The WebSocket is open.
        default: {$ref: '#/components/responses/Failure'}

  /clients/{id}:
    delete:
      operationId: deleteClient
      summary: Delete a client with its sets, patch tests and photos, as a `delete` change does
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204':
          description: The id is a tombstone, whether or not the client existed.
        default: {$ref: '#/components/responses/Failure'}

  /photos:
    post:
      operationId: uploadPhoto
      summary: Add a JPEG to a set as a photo, or to a client as a form photo
      description: |
        A repeated upload returns the first result. Fails with `invalid_photo`, `payload_too_large`,
        `photo_limit_exceeded`, `parent_not_found` (the set or client is not on the server) or `record_deleted` (the
        photo or its parent is deleted).
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/UploadPhotoRequest'}
      responses:
        '200':
          description: The stored photo.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UploadPhotoResponse'}
        default: {$ref: '#/components/responses/Failure'}

  /photos/{id}:
    get:
      operationId: getPhoto
      summary: Download a photo or a form photo
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - name: size
          in: query
          description: '`thumbnail` has a long edge of 400 px.'
          schema: {type: string, enum: [thumbnail]}
      responses:
        '200':
          description: The JPEG.
          content:
            image/jpeg:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Failure'}

  /billing/verify:
    post:
      operationId: verifyPurchase
      summary: Verify a subscription with its store and update the account's Pro status
      description: Fails with `invalid_receipt`, `purchase_owned_by_another_account` or `service_unavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VerifyPurchaseRequest'}
      responses:
        '200':
          description: The account's Pro status.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProStatus'}
        default: {$ref: '#/components/responses/Failure'}

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account with all its records, photos and sessions
      responses:
        '204':
          description: Only the account id remains.
        default: {$ref: '#/components/responses/Failure'}

  /account/exports:
    post:
      operationId: createExport
      summary: Create a download URL for all of the account's data
      responses:
        '200':
          description: A URL that is valid for 5 minutes, or until the session ends.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CreateExportResponse'}
        default: {$ref: '#/components/responses/Failure'}

  /exports/{token}:
    get:
      operationId: downloadExport
      summary: Download an export
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema: {type: string}
        - name: date
          in: query
          description: Today in the user's time zone, for the name of the file. The default is today in UTC.
          schema: {type: string, format: date}
      responses:
        '200':
          description: A ZIP with `clients.csv`, `sets.csv`, `patch_tests.csv`, `records.json` and the photos.
          content:
            application/zip:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Failure'}

  /healthz:
    get:
      operationId: getLiveness
      summary: Check that the process responds
      security: []
      responses:
        '204':
          description: The process is running.
    head:
      operationId: headLiveness
      summary: Check that the server is reachable from a device
      security: []
      responses:
        '204':
          description: The process is running.

  /readyz:
    get:
      operationId: getReadiness
      summary: Check that the replica can serve requests
      security: []
      responses:
        '204':
          description: PostgreSQL responds.
        default: {$ref: '#/components/responses/Failure'}

components:
  securitySchemes:
    sessionToken: {type: http, scheme: bearer, bearerFormat: JWT}

  parameters:
    RecordId:
      name: id
      in: path
      required: true
      schema: {type: string, format: uuid}

  responses:
    Failure:
      description: The request failed. `ErrorCode` lists the status of each code.
      headers:
        Retry-After:
          description: With status 429, the seconds until the next attempt.
          schema: {type: integer}
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorResponse'}

  schemas:
    ErrorCode:
      type: string
      description: |
        | Status | Codes |
        | --- | --- |
        | 400 | `invalid_request`, `validation_failed`, `invalid_photo`, `invalid_receipt` |
        | 401 | `unauthenticated`, `account_deleted` |
        | 404 | `record_not_found`, `parent_not_found`, `route_not_found` |
        | 409 | `free_limit_exceeded`, `photo_limit_exceeded`, `record_limit_exceeded`, `review_required`, `delete_outdated`, `history_lost`, `purchase_owned_by_another_account` |
        | 410 | `record_deleted` |
        | 413 | `payload_too_large` |
        | 429 | `rate_limited` |
        | 500 | `internal_error` |
        | 503 | `service_unavailable` |
      enum:
        - invalid_request
        - validation_failed
        - invalid_photo
        - invalid_receipt
        - unauthenticated
        - account_deleted
        - record_not_found
        - parent_not_found
        - route_not_found
        - free_limit_exceeded
        - photo_limit_exceeded
        - record_limit_exceeded
        - review_required
        - delete_outdated
        - history_lost
        - purchase_owned_by_another_account
        - record_deleted
        - payload_too_large
        - rate_limited
        - internal_error
        - service_unavailable

    Error:
      type: object
      required: [code, message]
      properties:
        code: {$ref: '#/components/schemas/ErrorCode'}
        message: {type: string, description: Technical English that never quotes record content.}

    ErrorResponse:
      type: object
      required: [error]
      properties:
        error: {$ref: '#/components/schemas/Error'}

    Timestamp:
      type: string
      format: date-time
      description: RFC 3339 in UTC with milliseconds.
      example: '2026-09-14T10:30:00.000Z'
      x-go-type: string

    User:
      type: object
      required: [id, accountId, email, createdAt, isPro, proCheckedAt]
      properties:
        id: {type: string, description: The subject of the Google ID token.}
        accountId: {type: string, format: uuid, description: Random. Signing up again after a deletion gives a new one.}
        email: {type: string}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        isPro: {type: boolean}
        proCheckedAt: {$ref: '#/components/schemas/Timestamp'}

    SignInRequest:
      type: object
      additionalProperties: false
      required: [idToken]
      properties:
        idToken: {type: string, minLength: 1, maxLength: 8192}
        keptAccounts:
          type: array
          description: |
            The accounts whose records the device still holds. If a restore discarded the user's account, the new one
            takes the id that is listed with the user's email, so that the device sends those records again.
          maxItems: 100
          x-go-type-skip-optional-pointer: true
          items:
            type: object
            required: [accountId, email]
            properties:
              accountId: {type: string, format: uuid}
              email: {type: string}

    SignInResponse:
      type: object
      required: [sessionToken, refreshToken, user]
      properties:
        sessionToken: {type: string, description: Valid for 15 minutes.}
        refreshToken: {type: string, description: Valid for 90 days from its last use.}
        user: {$ref: '#/components/schemas/User'}

    RefreshRequest:
      type: object
      additionalProperties: false
      required: [accountId, refreshToken]
      properties:
        accountId: {type: string, format: uuid}
        refreshToken: {type: string, minLength: 1, maxLength: 256}

    RefreshResponse:
      type: object
      required: [sessionToken]
      properties:
        sessionToken: {type: string}

    ClientFields:
      type: object
      properties:
        name:
          type: string
          description: The pattern needs one visible character. In JavaScript it takes the `u` flag.
          minLength: 1
          maxLength: 80
          pattern: &visibleCharacter '[^\p{Z}\p{Cc}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]'
        phone: {type: string, nullable: true, minLength: 7, maxLength: 20, pattern: '^[0-9 +()-]{7,20}$'}
        email: {type: string, nullable: true, maxLength: 254, pattern: '^[^\s@]+@[^\s@]+\.[^\s@]+$'}
        handle:
          type: string
          nullable: true
          maxLength: 64
          description: An Instagram name without its "@", or a short link such as `tiktok.com/@mara`.
        hasAllergy: {type: boolean, default: false}
        allergyDetails: {type: string, nullable: true, maxLength: 500, x-reviewable: true}
        allergyCheckedDate: {type: string, nullable: true, format: date}
        preferences: {type: string, nullable: true, maxLength: 1000, x-reviewable: true}
        notes: {type: string, nullable: true, maxLength: 2000, x-reviewable: true}
        eyeShape:
          type: string
          nullable: true
          enum: [almond, round, hooded, monolid, upturned, downturned, deep_set, close_set, wide_set]
        lashCondition: {type: string, nullable: true, enum: [fine, average, strong, sparse, damaged]}
        healthConditions:
          type: array
          nullable: true
          uniqueItems: true
          maxItems: 8
          items:
            type: string
            enum: [contact_lenses, glasses, dry_eyes, watery_eyes, eye_surgery, eye_infection, pregnant, medication]
          x-reviewable: true
        healthDetails: {type: string, nullable: true, maxLength: 1000, x-reviewable: true}
        birthDate: {type: string, nullable: true, format: date}
        consentDate: {type: string, nullable: true, format: date}
        hasPhotoConsent: {type: boolean, nullable: true, description: Null until the client has been asked.}
        isArchived: {type: boolean, nullable: true, description: An archived client counts toward the free limit.}

    LashSetFields:
      type: object
      properties:
        date: {type: string, format: date, description: Not after today at UTC+14.}
        styleName: {type: string, nullable: true, maxLength: 80}
        type: {type: string, enum: [classic, hybrid, volume, mega, lift, other]}
        visitType: {type: string, nullable: true, enum: [full, infill, removal]}
        products: {type: string, nullable: true, maxLength: 500, x-reviewable: true}
        glue: {type: string, nullable: true, maxLength: 120}
        glueBatch: {type: string, nullable: true, maxLength: 40}
        durationMin: {type: integer, nullable: true, minimum: 0, maximum: 600}
        retentionPercent: {type: integer, nullable: true, minimum: 0, maximum: 100}
        humidityPercent: {type: integer, nullable: true, minimum: 0, maximum: 100}
        notes: {type: string, nullable: true, maxLength: 2000, x-reviewable: true}
        map: {nullable: true, allOf: [$ref: '#/components/schemas/LashMap'], x-reviewable: true}
        reactionDetails: {type: string, nullable: true, maxLength: 500, x-reviewable: true}
        lift: {nullable: true, allOf: [$ref: '#/components/schemas/Lift'], x-reviewable: true}
        tint: {nullable: true, allOf: [$ref: '#/components/schemas/Tint'], x-reviewable: true}

    Lift:
      type: object
      additionalProperties: false
      properties:
        shieldSize: {type: string, nullable: true, maxLength: 20}
        liftingDurationMin: {type: integer, nullable: true, minimum: 0, maximum: 60}
        settingDurationMin: {type: integer, nullable: true, minimum: 0, maximum: 60}

    Tint:
      type: object
      additionalProperties: false
      properties:
        shade: {type: string, nullable: true, maxLength: 40}
        durationMin: {type: integer, nullable: true, minimum: 0, maximum: 60}

    PatchTestFields:
      type: object
      properties:
        date: {type: string, format: date}
        result: {type: string, enum: [pending, passed, reacted, declined]}
        productName: {type: string, nullable: true, maxLength: 120}
        notes: {type: string, nullable: true, maxLength: 500, x-reviewable: true}

    SavedMapFields:
      type: object
      properties:
        name: {type: string, minLength: 1, maxLength: 40, pattern: *visibleCharacter}
        map: {allOf: [$ref: '#/components/schemas/LashMap'], x-reviewable: true}

    LashMap:
      type: object
      description: |
        Zones are unique by eye and index, and the strokes hold at most `mapPointCount` points in all. The layers, from
        `fanSize` to `bottom`, apply to both eyes, and are off when absent or null.
      additionalProperties: false
      required: [zones, strokes]
      properties:
        presetKey: {type: string, nullable: true, enum: [natural, doll, cat, squirrel, open_eye]}
        zones:
          type: array
          maxItems: 16
          items: {$ref: '#/components/schemas/LashMapZone'}
        strokes:
          type: array
          maxItems: 100
          items: {$ref: '#/components/schemas/LashMapStroke'}
        fanSize: {type: integer, nullable: true, minimum: 2, maximum: 20, description: Extensions per natural lash.}
        spikes: {nullable: true, allOf: [$ref: '#/components/schemas/LashMapSpikes']}
        classics: {nullable: true, allOf: [$ref: '#/components/schemas/LashMapClassics']}
        accent: {nullable: true, allOf: [$ref: '#/components/schemas/LashMapAccent']}
        bottom: {nullable: true, allOf: [$ref: '#/components/schemas/LashMapBottom']}

    LashMapZone:
      type: object
      additionalProperties: false
      required: [eye, index, lengthMm, curl, thicknessMm]
      properties:
        eye: {type: string, enum: [L, R], description: The client's own left or right.}
        index: &zoneIndex {type: integer, minimum: 1, maximum: 8, description: 1 is the inner corner.}
        lengthMm: {type: number, format: double, minimum: 6, maximum: 18, multipleOf: 0.5}
        curl: &curl {type: string, enum: [J, B, C, CC, D, DD, L, M]}
        thicknessMm: &thicknessMm {type: number, format: double, minimum: 0.03, maximum: 0.25}

    LashMapSpikes:
      type: object
      additionalProperties: false
      required: [count, extraLengthMm, curl, thicknessMm]
      properties:
        count: {type: integer, minimum: 3, maximum: 12, description: On each eye.}
        extraLengthMm: {type: number, format: double, minimum: 1, maximum: 5, multipleOf: 0.5}
        curl: *curl
        thicknessMm: *thicknessMm

    LashMapClassics:
      type: object
      description: The single lashes of a hybrid set, at the lengths and curls of the zones.
      additionalProperties: false
      required: [thicknessMm]
      properties:
        thicknessMm: *thicknessMm

    LashMapAccent:
      type: object
      description: Colored lashes in the zones from `startIndex` to `endIndex`, which is not the lower of the two.
      additionalProperties: false
      required: [color, startIndex, endIndex]
      properties:
        color: {type: string, enum: [brown, purple, blue, green, pink, red, white]}
        startIndex: *zoneIndex
        endIndex: *zoneIndex

    LashMapBottom:
      type: object
      additionalProperties: false
      required: [lengthMm, curl, thicknessMm]
      properties:
        lengthMm: {type: number, format: double, minimum: 4, maximum: 9, multipleOf: 0.5}
        curl: *curl
        thicknessMm: *thicknessMm

    LashMapStroke:
      type: object
      additionalProperties: false
      required: [color, width, points]
      properties:
        color: {type: string, pattern: '^#[0-9A-Fa-f]{6}$'}
        width: {type: number, format: double, minimum: 1, maximum: 12, description: In units of the 720 × 210 canvas.}
        points:
          type: array
          description: '`[x, y]` pairs, normalized to the canvas and rounded to 4 decimals.'
          minItems: 1
          items:
            type: array
            minItems: 2
            maxItems: 2
            items: {type: number, format: double, minimum: 0, maximum: 1}

    ClientReference:
      type: object
      required: [clientId]
      properties:
        clientId: {type: string, format: uuid}

    ClientMove:
      type: object
      properties:
        clientId: {type: string, format: uuid, description: Moves the record to this client.}

    SupersededValue:
      type: object
      description: A value that lost to an edit whose author had not seen it.
      additionalProperties: false
      required: [id, field, value, updatedAt]
      properties:
        id: {type: string, description: Opaque.}
        field: {type: string}
        value: {description: A value of `field`. It is never null or empty.}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}

    ValueIds:
      type: array
      maxItems: 1000
      items: {type: string, pattern: '^[ -~]{1,64}$'}

    MergeState:
      type: object
      description: Each property is absent when empty. A device keeps them with its record, for a `restore` change.
      properties:
        supersededValues:
          type: array
          maxItems: 1000
          items: {$ref: '#/components/schemas/SupersededValue'}
        fieldUpdatedAt:
          type: object
          description: When each field was last edited, unless that is `createdAt`. A device adds its own edits.
          additionalProperties: {$ref: '#/components/schemas/Timestamp'}
        guessedFieldNames:
          type: array
          description: |
            The fields that a device sent again from release 1.0.0, whose `fieldUpdatedAt` may be later than their edit.
            An edit that loses to one is superseded, also without `x-reviewable`.
          maxItems: 100
          items: {type: string, maxLength: 64}
        resolvedValueIds:
          description: The last `resolvedValueCount` values that a user saw and then replaced or reviewed.
          allOf: [$ref: '#/components/schemas/ValueIds']

    UpdateTimestamps:
      type: object
      required: [updatedAt]
      properties:
        updatedAt: {$ref: '#/components/schemas/Timestamp'}

    CreateTimestamps:
      type: object
      required: [createdAt, updatedAt]
      properties:
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}

    ClientCreate:
      required: [name]
      allOf:
        - $ref: '#/components/schemas/CreateTimestamps'
        - $ref: '#/components/schemas/ClientFields'

    ClientUpdate:
      allOf:
        - $ref: '#/components/schemas/UpdateTimestamps'
        - $ref: '#/components/schemas/ClientFields'

    LashSetCreate:
      required: [date, type]
      allOf:
        - $ref: '#/components/schemas/CreateTimestamps'
        - $ref: '#/components/schemas/ClientReference'
        - $ref: '#/components/schemas/LashSetFields'

    LashSetUpdate:
      allOf:
        - $ref: '#/components/schemas/UpdateTimestamps'
        - $ref: '#/components/schemas/ClientMove'
        - $ref: '#/components/schemas/LashSetFields'

    PatchTestCreate:
      required: [date, result]
      allOf:
        - $ref: '#/components/schemas/CreateTimestamps'
        - $ref: '#/components/schemas/ClientReference'
        - $ref: '#/components/schemas/PatchTestFields'

    PatchTestUpdate:
      allOf:
        - $ref: '#/components/schemas/UpdateTimestamps'
        - $ref: '#/components/schemas/ClientMove'
        - $ref: '#/components/schemas/PatchTestFields'

    SavedMapCreate:
      required: [name, map]
      allOf:
        - $ref: '#/components/schemas/CreateTimestamps'
        - $ref: '#/components/schemas/SavedMapFields'

    SavedMapUpdate:
      allOf:
        - $ref: '#/components/schemas/UpdateTimestamps'
        - $ref: '#/components/schemas/SavedMapFields'

    FormPhotoUpdate:
      allOf:
        - $ref: '#/components/schemas/UpdateTimestamps'
        - $ref: '#/components/schemas/ClientMove'

    ClientRestore:
      allOf:
        - $ref: '#/components/schemas/ClientCreate'
        - $ref: '#/components/schemas/MergeState'

    LashSetRestore:
      allOf:
        - $ref: '#/components/schemas/LashSetCreate'
        - $ref: '#/components/schemas/MergeState'

    PatchTestRestore:
      allOf:
        - $ref: '#/components/schemas/PatchTestCreate'
        - $ref: '#/components/schemas/MergeState'

    SavedMapRestore:
      allOf:
        - $ref: '#/components/schemas/SavedMapCreate'
        - $ref: '#/components/schemas/MergeState'

    PhotoRestore:
      allOf:
        - $ref: '#/components/schemas/CreateTimestamps'

    FormPhotoRestore:
      allOf:
        - $ref: '#/components/schemas/CreateTimestamps'
        - $ref: '#/components/schemas/ClientReference'
        - $ref: '#/components/schemas/MergeState'

    Change:
      type: object
      required: [id, entity, entityId, op]
      properties:
        id: {type: string, format: uuid, description: A change that repeats an applied id alters nothing.}
        entity: {type: string, enum: [client, lashSet, patchTest, savedMap, photo, formPhoto]}
        entityId: {type: string, format: uuid, description: In lowercase.}
        op:
          type: string
          enum: [upsert, delete, restore]
          description: |
            A `restore` sends a whole record again. It creates a missing record, and merges into an existing one the
            fields in its `fieldUpdatedAt`, each with its own timestamp. Only an upload creates a photo or a form photo,
            so the restore of a missing one is rejected with `record_not_found`.
        payload:
          type: object
          nullable: true
          additionalProperties: true
          description: |
            An upsert with `createdAt` must match its entity's create schema, such as `ClientCreate`, any other upsert
            the update schema, and a restore the restore schema. A property that the schema does not list is rejected,
            and `null` clears a field. The payload of a delete is ignored.
        previousValues:
          type: object
          additionalProperties: true
          description: |
            In an update, what its author saw in each field of the payload. A field that has its previous value is not
            edited, and a superseded value that is a previous value counts as reviewed. An update without this property
            is taken to have seen each value that it replaces, except `allergyDetails`.
        reviewedValueIds:
          description: In an upsert, the superseded values to remove. An unknown id is ignored.
          allOf: [$ref: '#/components/schemas/ValueIds']
        unmodifiedSince:
          description: |
            In a delete: if the record or a live descendant has a later `updatedAt`, the delete is rejected with
            `delete_outdated` and is not to be sent again. A device sends the time of the delete, or the latest
            timestamp that it holds under the record if its clock is behind that.
          allOf: [$ref: '#/components/schemas/Timestamp']

    ChangeResult:
      type: object
      required: [id, status]
      properties:
        id: {type: string}
        status: {type: string, enum: [applied, rejected]}
        error: {$ref: '#/components/schemas/Error'}

    PushRequest:
      type: object
      required: [changes]
      properties:
        changes:
          type: array
          description: Each item is validated by itself, so an invalid one is rejected and the others are applied.
          items: {$ref: '#/components/schemas/Change'}
          x-go-type: '[]json.RawMessage'
        cursor:
          type: string
          description: If the server cannot locate it, the push fails with `history_lost` and applies nothing.
          x-go-type-skip-optional-pointer: true
        lostCursor:
          type: string
          description: |
            The cursor that could not be located, in place of `cursor`, while a device sends a `restore` change for each
            record that the server had accepted. If the server issued it, those changes are exempt from the free limits.
            With a cursor of release 1.0.0, whose records have no `fieldUpdatedAt`, each field that differs from the
            server's counts as edited at `updatedAt`, unless the server may have edited it after that cursor and nothing
            shows a restore. A value that may be the newer one is then superseded, also in a field without `x-reviewable`.
          x-go-type-skip-optional-pointer: true

    PushResponse:
      type: object
      required: [results, cursor]
      properties:
        cursor:
          type: string
          description: |
            The position of the request's `cursor`, or the start of a first pull, in a history that includes this push.
            A device that keeps it learns of a restore that discards the push, even if it has not pulled since.
        results:
          type: array
          items: {$ref: '#/components/schemas/ChangeResult'}

    RecordMetadata:
      type: object
      required: [id, createdAt, updatedAt, deletedAt]
      properties:
        id: {type: string, format: uuid}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        deletedAt: {type: string, nullable: true, format: date-time, description: Null on a live record.}

    Client:
      required: [name, hasAllergy]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/MergeState'
        - $ref: '#/components/schemas/ClientFields'

    LashSet:
      required: [date, type]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/MergeState'
        - $ref: '#/components/schemas/ClientReference'
        - $ref: '#/components/schemas/LashSetFields'

    PatchTest:
      required: [date, result]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/MergeState'
        - $ref: '#/components/schemas/ClientReference'
        - $ref: '#/components/schemas/PatchTestFields'

    SavedMap:
      required: [name, map]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/MergeState'
        - $ref: '#/components/schemas/SavedMapFields'

    PhotoFile:
      type: object
      required: [position, width, height, storageKey, url, uploadState]
      properties:
        position: {type: integer, description: Two photos of one parent can share a position.}
        width: {type: integer}
        height: {type: integer}
        storageKey: {type: string}
        url: {type: string, description: A path on this server that needs the session token.}
        uploadState:
          type: string
          enum: [pending, uploaded, failed]
          description: Always `uploaded` in a response.

    Photo:
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/PhotoFile'
        - type: object
          required: [setId]
          properties:
            setId: {type: string, format: uuid}

    FormPhoto:
      description: A photo of a client's signed form or paper card.
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/MergeState'
        - $ref: '#/components/schemas/ClientReference'
        - $ref: '#/components/schemas/PhotoFile'

    Tombstone:
      type: object
      description: A deleted record. It names its parent when the server knows it.
      additionalProperties: false
      required: [id, createdAt, updatedAt, deletedAt]
      properties:
        id: {type: string, format: uuid}
        clientId: {type: string, format: uuid}
        setId: {type: string, format: uuid}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        deletedAt: {$ref: '#/components/schemas/Timestamp'}

    PullResponse:
      type: object
      required: [clients, lashSets, photos, formPhotos, patchTests, savedMaps, user, cursor, hasMore, isHistoryLost]
      properties:
        clients:
          type: array
          items:
            anyOf: [{$ref: '#/components/schemas/Client'}, {$ref: '#/components/schemas/Tombstone'}]
        lashSets:
          type: array
          items:
            anyOf: [{$ref: '#/components/schemas/LashSet'}, {$ref: '#/components/schemas/Tombstone'}]
        photos:
          type: array
          items:
            anyOf: [{$ref: '#/components/schemas/Photo'}, {$ref: '#/components/schemas/Tombstone'}]
        formPhotos:
          type: array
          items:
            anyOf: [{$ref: '#/components/schemas/FormPhoto'}, {$ref: '#/components/schemas/Tombstone'}]
        patchTests:
          type: array
          items:
            anyOf: [{$ref: '#/components/schemas/PatchTest'}, {$ref: '#/components/schemas/Tombstone'}]
        savedMaps:
          type: array
          items:
            anyOf: [{$ref: '#/components/schemas/SavedMap'}, {$ref: '#/components/schemas/Tombstone'}]
        user: {$ref: '#/components/schemas/User'}
        cursor: {type: string, description: Opaque.}
        hasMore: {type: boolean}
        isHistoryLost: {type: boolean, description: True on the first page after a cursor that could not be located.}

    SubscribeMessage:
      type: object
      required: [sessionToken]
      properties:
        sessionToken: {type: string}

    Event:
      type: object
      required: [type]
      properties:
        type: {type: string, enum: [records_changed]}

    UploadPhotoRequest:
      type: object
      description: It has exactly one of `setId` and `clientId`.
      required: [id, position, file]
      properties:
        id: {type: string, format: uuid}
        setId: {type: string, format: uuid}
        clientId: {type: string, format: uuid}
        position: {type: integer, format: int32, minimum: 0}
        createdAt:
          description: When the device added the photo. The default, and the latest, is the time of the upload.
          allOf: [$ref: '#/components/schemas/Timestamp']
        file:
          type: string
          format: binary
          description: A baseline JPEG in YCbCr or grayscale, of at most `photoBytes` bytes and `photoSidePixels` pixels a side.

    UploadPhotoResponse:
      type: object
      required: [id, storageKey, url]
      properties:
        id: {type: string, format: uuid}
        storageKey: {type: string}
        url: {type: string}

    VerifyPurchaseRequest:
      type: object
      additionalProperties: false
      required: [billingProvider, receipt]
      properties:
        billingProvider: {type: string, enum: [app_store, google_play]}
        receipt:
          type: string
          minLength: 1
          maxLength: 32768
          description: The transaction's JWS from the App Store, or the purchase token from Google Play.

    ProStatus:
      type: object
      required: [isPro, checkedAt]
      properties:
        isPro: {type: boolean}
        checkedAt: {$ref: '#/components/schemas/Timestamp'}

    CreateExportResponse:
      type: object
      required: [url]
      properties:
        url: {type: string, description: The URL of `downloadExport`. It needs no session token.}
