-- The tables of the earlier migrations cannot hold form photos, the newer fields or superseded values.
DO $$ BEGIN RAISE EXCEPTION 'migration 0009 cannot be reverted without losing records: restore a backup instead'; END $$;
