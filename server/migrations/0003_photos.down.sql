DROP TABLE object_deletions, photos;
