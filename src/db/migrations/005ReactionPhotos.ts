import { RESET_CURSOR_SQL } from './resetCursor';

export const reactionPhotosMigration = `
  CREATE TABLE reaction_photos (
    record_key TEXT PRIMARY KEY NOT NULL,
    base_revision INTEGER,
    file_status TEXT AS (data ->> 'fileStatus') STORED,
    created_at TEXT AS (data ->> 'createdAt') STORED,
    deleted INTEGER AS (data ->> 'deleted') STORED,
    data TEXT NOT NULL
  );

  -- Files are rows, so that they commit with their reaction and are deleted with the database.
  CREATE TABLE photo_files (
    photo_id TEXT PRIMARY KEY NOT NULL,
    is_upload_rejected INTEGER NOT NULL DEFAULT FALSE,
    -- Since when the photo has had no reaction.
    detached_at TEXT,
    -- Last, so that reading the other columns does not load it.
    base64 TEXT NOT NULL
  );

  CREATE TRIGGER delete_file_of_deleted_row AFTER DELETE ON reaction_photos
  BEGIN
    DELETE FROM photo_files WHERE photo_id = OLD.record_key;
  END;

  CREATE TRIGGER delete_file_of_tombstone AFTER UPDATE ON reaction_photos WHEN NEW.deleted
  BEGIN
    DELETE FROM photo_files WHERE photo_id = NEW.record_key;
  END;

  ${RESET_CURSOR_SQL}
`;
