DROP INDEX clients_scan, lash_sets_scan, patch_tests_scan, saved_maps_scan, photos_scan;
