-- A row with deleted_at is a tombstone. Each CHECK requires the mandatory fields of a live row, and forbids every
-- field of a tombstone. Lengths, ranges and enums are in openapi.yaml.
--
-- Every revision is positive. The condition on each revision index reserves it for the query that reads a page:
-- without statistics, the planner would also use it to find a record by id, and scan all rows of the account.

CREATE TABLE clients (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_updated_at jsonb,
    name text,
    phone text,
    email text,
    handle text,
    has_allergy boolean,
    allergy_details text,
    allergy_checked_date date,
    preferences text,
    notes text,
    eye_shape text,
    lash_condition text,
    PRIMARY KEY (account_id, id),
    CHECK (CASE WHEN deleted_at IS NULL
        THEN num_nulls(field_updated_at, name) = 0
        ELSE num_nonnulls(field_updated_at, name, phone, email, handle, has_allergy, allergy_details,
            allergy_checked_date, preferences, notes, eye_shape, lash_condition) = 0
    END)
);

CREATE UNIQUE INDEX clients_revision ON clients (account_id, revision) WHERE revision > 0;

CREATE TABLE lash_sets (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    client_id uuid,
    revision bigint NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_updated_at jsonb,
    date date,
    style_name text,
    type text,
    visit_type text,
    products text,
    glue text,
    glue_batch text,
    duration_min integer,
    retention_percent integer,
    humidity_percent integer,
    notes text,
    -- No query looks inside a map, and json is read without conversion, unlike jsonb.
    map json,
    PRIMARY KEY (account_id, id),
    FOREIGN KEY (account_id, client_id) REFERENCES clients ON DELETE CASCADE,
    CHECK (CASE WHEN deleted_at IS NULL
        THEN num_nulls(field_updated_at, client_id, date, type) = 0
        ELSE num_nonnulls(field_updated_at, date, style_name, type, visit_type, products, glue, glue_batch,
            duration_min, retention_percent, humidity_percent, notes, map) = 0
    END)
);

CREATE UNIQUE INDEX lash_sets_revision ON lash_sets (account_id, revision) WHERE revision > 0;
CREATE INDEX lash_sets_client_id ON lash_sets (client_id, account_id);

CREATE TABLE patch_tests (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    client_id uuid,
    revision bigint NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_updated_at jsonb,
    date date,
    result text,
    product_name text,
    notes text,
    PRIMARY KEY (account_id, id),
    FOREIGN KEY (account_id, client_id) REFERENCES clients ON DELETE CASCADE,
    CHECK (CASE WHEN deleted_at IS NULL
        THEN num_nulls(field_updated_at, client_id, date, result) = 0
        ELSE num_nonnulls(field_updated_at, date, result, product_name, notes) = 0
    END)
);

CREATE UNIQUE INDEX patch_tests_revision ON patch_tests (account_id, revision) WHERE revision > 0;
CREATE INDEX patch_tests_client_id ON patch_tests (client_id, account_id);

CREATE TABLE saved_maps (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_updated_at jsonb,
    name text,
    map json,
    PRIMARY KEY (account_id, id),
    CHECK (CASE WHEN deleted_at IS NULL
        THEN num_nulls(field_updated_at, name, map) = 0
        ELSE num_nonnulls(field_updated_at, name, map) = 0
    END)
);

CREATE UNIQUE INDEX saved_maps_revision ON saved_maps (account_id, revision) WHERE revision > 0;

CREATE TABLE applied_changes (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (account_id, id)
);

CREATE INDEX applied_changes_expires_at ON applied_changes (expires_at);
