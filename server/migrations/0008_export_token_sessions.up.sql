-- An export token ends with the session that created it. The existing ones name no session, and last 5 minutes.
DELETE FROM export_tokens;

ALTER TABLE export_tokens
    DROP COLUMN account_id,
    ADD COLUMN session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE;

CREATE INDEX export_tokens_session_id ON export_tokens (session_id);
