-- Release 1.0.0 issued cursors without a token. One that is past this revision is from a history that a restore discarded.
ALTER TABLE accounts ADD COLUMN last_undated_revision bigint NOT NULL DEFAULT 0;

UPDATE accounts SET last_undated_revision = revision;
