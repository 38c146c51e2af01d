DROP TABLE applied_changes, saved_maps, patch_tests, lash_sets, clients;
