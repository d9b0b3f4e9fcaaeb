-- Up Migration

-- Null while an item or a logo uses the photo, as of the last run of deleteUnusedPhotos.
ALTER TABLE photos ADD COLUMN unused_since timestamptz;
