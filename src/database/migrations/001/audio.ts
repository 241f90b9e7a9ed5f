export const AUDIO_SCHEMA = [
  `CREATE TABLE audio_notes (
    id TEXT PRIMARY KEY,
    entry_id TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    transcript TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX audio_notes_by_entry ON audio_notes (entry_id, created_at)',

  `CREATE TABLE audio_segments (
    audio_note_id TEXT NOT NULL REFERENCES audio_notes (id) ON DELETE CASCADE,
    segment_index INTEGER NOT NULL,
    file_name TEXT NOT NULL UNIQUE,
    duration_sec REAL NOT NULL,
    PRIMARY KEY (audio_note_id, segment_index)
  ) STRICT, WITHOUT ROWID`,
];
