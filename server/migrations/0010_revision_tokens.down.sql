DROP TABLE former_revision_tokens;

ALTER TABLE accounts DROP COLUMN revision_token;
