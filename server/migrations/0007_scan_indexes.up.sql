-- The order of a first pull: by parent, or by id for a row without one. As on the revision indexes, the condition
-- reserves each index for the query that reads a page.
CREATE INDEX clients_scan ON clients (account_id, id, revision) WHERE revision > 0;
CREATE INDEX lash_sets_scan ON lash_sets (account_id, coalesce(client_id, id), revision) WHERE revision > 0;
CREATE INDEX patch_tests_scan ON patch_tests (account_id, coalesce(client_id, id), revision) WHERE revision > 0;
CREATE INDEX saved_maps_scan ON saved_maps (account_id, id, revision) WHERE revision > 0;
CREATE INDEX photos_scan ON photos (account_id, coalesce(set_id, id), revision) WHERE revision > 0;
