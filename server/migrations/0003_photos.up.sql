CREATE TABLE photos (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    set_id uuid,
    revision bigint NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    position integer,
    width integer,
    height integer,
    storage_key text,
    PRIMARY KEY (account_id, id),
    FOREIGN KEY (account_id, set_id) REFERENCES lash_sets ON DELETE CASCADE,
    CHECK (CASE WHEN deleted_at IS NULL
        THEN num_nulls(set_id, position, width, height, storage_key) = 0
        ELSE num_nonnulls(position, width, height, storage_key) = 0
    END)
);

CREATE UNIQUE INDEX photos_revision ON photos (account_id, revision) WHERE revision > 0;
CREATE INDEX photos_set_id ON photos (set_id, account_id);

-- Objects that a job must remove from storage. A row outlives the account that owned its object.
CREATE TABLE object_deletions (
    storage_key text PRIMARY KEY,
    delete_after timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX object_deletions_delete_after ON object_deletions (delete_after);
