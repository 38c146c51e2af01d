ALTER TABLE accounts DROP COLUMN last_undated_revision;
