-- Each commit that writes records gives its account a new random token, and a cursor holds the token of its time.
-- A restored database reuses revision numbers, but has none of the tokens that were issued after its backup.
ALTER TABLE accounts ADD COLUMN revision_token uuid NOT NULL DEFAULT gen_random_uuid();

CREATE TABLE former_revision_tokens (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    token uuid NOT NULL,
    PRIMARY KEY (account_id, token)
);
