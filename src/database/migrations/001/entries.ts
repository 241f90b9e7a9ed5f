export const ENTRY_SCHEMA = [
  // sort_key is the rowid, so the table and each index are in chronological order. See sortKey.ts.
  `CREATE TABLE entries (
    sort_key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    title TEXT NOT NULL,
    occurred_at TEXT NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    moon_phase TEXT NOT NULL,
    moon_sign TEXT NOT NULL,
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX entries_by_archived ON entries (archived)',
  'CREATE INDEX entries_by_type ON entries (type, archived)',
  'CREATE INDEX entries_by_month_day ON entries (substr(local_date, 6), archived)',

  // Large values are kept apart, so that filters scan only narrow rows. moon, tags and details are JSON.
  `CREATE TABLE entry_contents (
    entry_id TEXT PRIMARY KEY REFERENCES entries (id) ON DELETE CASCADE,
    moon TEXT NOT NULL,
    tags TEXT NOT NULL,
    details TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT`,

  // A link is stored once in each direction.
  `CREATE TABLE entry_links (
    entry_id TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
    linked_id TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
    PRIMARY KEY (entry_id, linked_id)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX entry_links_by_linked_id ON entry_links (linked_id)',
];
