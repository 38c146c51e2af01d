CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    subject text NOT NULL UNIQUE,
    email text NOT NULL,
    is_pro boolean NOT NULL DEFAULT false,
    pro_checked_at timestamptz NOT NULL,
    -- The greatest revision of the account's records. It advances only while this row is locked.
    revision bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
);

-- Tells the devices of a deleted account to delete their copy.
CREATE TABLE deleted_accounts (
    id uuid PRIMARY KEY
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    refresh_token_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_account_id ON sessions (account_id);
