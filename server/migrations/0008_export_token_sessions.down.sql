DELETE FROM export_tokens;

ALTER TABLE export_tokens
    DROP COLUMN session_id,
    ADD COLUMN account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE;
