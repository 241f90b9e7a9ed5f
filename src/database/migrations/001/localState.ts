export const LOCAL_STATE_SCHEMA = [
  // target, audio_file_names and form_values are JSON.
  `CREATE TABLE drafts (
    key TEXT PRIMARY KEY,
    entry_id TEXT REFERENCES entries (id) ON DELETE CASCADE,
    review_id TEXT REFERENCES reviews (id) ON DELETE CASCADE,
    updated_at TEXT NOT NULL,
    target TEXT NOT NULL,
    audio_file_names TEXT NOT NULL,
    form_values TEXT NOT NULL
  ) STRICT`,

  // value is JSON. A missing key has its default value.
  'CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',

  // compactDatabase reads this count.
  ...['entries', 'reviews', 'audio_notes'].map(
    table => `CREATE TRIGGER count_deleted_${table} AFTER DELETE ON ${table} BEGIN
      INSERT INTO settings VALUES ('uncompactedDeletionCount', 1)
      ON CONFLICT (key) DO UPDATE SET value = value + 1;
    END`,
  ),
];
