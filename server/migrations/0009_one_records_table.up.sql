-- Each write of the first release locks its account first. One that committed after the copy began would be lost.
LOCK accounts;

-- The records of every entity. openapi.yaml defines their fields, so a new field or entity needs no migration.
CREATE TABLE records (
    account_id uuid NOT NULL,
    entity text NOT NULL,
    id uuid NOT NULL,
    parent_id uuid,
    revision bigint NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    -- json is read without conversion, unlike jsonb.
    fields json,
    merge_state json,
    -- A row with deleted_at is a tombstone, and holds no content.
    CHECK (num_nulls(fields, merge_state) = CASE WHEN deleted_at IS NULL THEN 0 ELSE 2 END)
);

INSERT INTO records
SELECT account_id, entity, id, parent_id, revision, created_at, updated_at, deleted_at,
    CASE WHEN deleted_at IS NULL THEN fields END,
    CASE WHEN deleted_at IS NULL THEN json_build_object('fieldUpdatedAt', (
        SELECT json_object_agg(key, value) FROM jsonb_each_text(field_updated_at) WHERE value::timestamptz <> created_at
    )) END
FROM (
    SELECT account_id, 'client' AS entity, id, NULL::uuid AS parent_id, revision, created_at, updated_at, deleted_at,
        field_updated_at,
        json_build_object(
            'name', name, 'phone', phone, 'email', email, 'handle', handle,
            'hasAllergy', coalesce(has_allergy, false), 'allergyDetails', allergy_details,
            'allergyCheckedDate', allergy_checked_date, 'preferences', preferences, 'notes', notes,
            'eyeShape', eye_shape, 'lashCondition', lash_condition) AS fields
    FROM clients
    UNION ALL
    SELECT account_id, 'lashSet', id, client_id, revision, created_at, updated_at, deleted_at, field_updated_at,
        json_build_object(
            'clientId', client_id, 'date', date, 'styleName', style_name, 'type', type, 'visitType', visit_type,
            'products', products, 'glue', glue, 'glueBatch', glue_batch, 'durationMin', duration_min,
            'retentionPercent', retention_percent, 'humidityPercent', humidity_percent, 'notes', notes, 'map', map)
    FROM lash_sets
    UNION ALL
    SELECT account_id, 'patchTest', id, client_id, revision, created_at, updated_at, deleted_at, field_updated_at,
        json_build_object(
            'clientId', client_id, 'date', date, 'result', result, 'productName', product_name, 'notes', notes)
    FROM patch_tests
    UNION ALL
    SELECT account_id, 'savedMap', id, NULL, revision, created_at, updated_at, deleted_at, field_updated_at,
        json_build_object('name', name, 'map', map)
    FROM saved_maps
    UNION ALL
    SELECT account_id, 'photo', id, set_id, revision, created_at, updated_at, deleted_at, '{}',
        json_build_object(
            'setId', set_id, 'position', position, 'width', width, 'height', height, 'storageKey', storage_key,
            'url', '/photos/' || id, 'uploadState', 'uploaded')
    FROM photos
) AS old_records;

DROP TABLE photos, patch_tests, lash_sets, saved_maps, clients;

-- Checking the keys during the INSERT, row by row, would add over a third to the time of this migration.
ALTER TABLE records
    ADD PRIMARY KEY (account_id, id, entity),
    ADD FOREIGN KEY (account_id) REFERENCES accounts ON DELETE CASCADE;

-- The condition on each index reserves it for its own query. Without statistics, the planner would also use it to
-- find a record by id, and scan all rows of the account. Every revision is positive.
CREATE UNIQUE INDEX records_revision ON records (account_id, revision) WHERE revision > 0;
CREATE INDEX records_scan ON records (account_id, entity, coalesce(parent_id, id), revision) WHERE revision > 0;
CREATE INDEX records_live_children ON records (parent_id, account_id) WHERE parent_id IS NOT NULL AND deleted_at IS NULL;
CREATE INDEX records_live_roots ON records (account_id, entity) WHERE parent_id IS NULL AND deleted_at IS NULL;
CREATE INDEX records_never_held ON records (account_id) WHERE deleted_at = created_at;
