const INCREMENT_ENTRY_COUNT = `
  INSERT INTO entry_counts VALUES (new.archived, 1)
  ON CONFLICT (archived) DO UPDATE SET entry_count = entry_count + 1;`;
const DECREMENT_ENTRY_COUNT = `
  UPDATE entry_counts SET entry_count = entry_count - 1 WHERE archived = old.archived;
  DELETE FROM entry_counts WHERE entry_count = 0;`;

/** Tables that are derived from entries. */
export const SEARCH_SCHEMA = [
  // The rowid is entries.sort_key, so matches are read newest first without a sort.
  // buildIndexText separates tokens by spaces, which is all that the ascii tokenizer needs.
  `CREATE VIRTUAL TABLE entry_search USING fts5 (
    search_text, tokenize = 'ascii', prefix = '1 2', columnsize = 0
  )`,
  // Secure delete seeks each token in every segment and rewrites its page, so few segments and small pages keep edits fast.
  `INSERT INTO entry_search (entry_search, rank)
   VALUES ('secure-delete', 1), ('automerge', 2), ('pgsz', 500)`,
  `CREATE TRIGGER delete_search_text AFTER DELETE ON entries BEGIN
    DELETE FROM entry_search WHERE rowid = old.sort_key;
  END`,
  `CREATE TRIGGER move_search_text AFTER UPDATE ON entries
  WHEN new.sort_key <> old.sort_key BEGIN
    UPDATE entry_search SET rowid = new.sort_key WHERE rowid = old.sort_key;
  END`,

  `CREATE TABLE entry_terms (
    entry_id TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    label TEXT NOT NULL,
    PRIMARY KEY (entry_id, kind, key)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX entry_terms_by_key ON entry_terms (kind, key)',

  `CREATE TABLE term_counts (
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    label TEXT NOT NULL,
    entry_count INTEGER NOT NULL,
    PRIMARY KEY (kind, key)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER increment_term_count AFTER INSERT ON entry_terms BEGIN
    INSERT INTO term_counts VALUES (new.kind, new.key, new.label, 1)
    ON CONFLICT (kind, key) DO UPDATE SET entry_count = entry_count + 1;
  END`,
  `CREATE TRIGGER decrement_term_count AFTER DELETE ON entry_terms BEGIN
    UPDATE term_counts SET entry_count = entry_count - 1
    WHERE kind = old.kind AND key = old.key;
    DELETE FROM term_counts
    WHERE kind = old.kind AND key = old.key AND entry_count = 0;
  END`,

  // count(*) visits every row, so the number of active and of archived entries is stored.
  `CREATE TABLE entry_counts (
    archived INTEGER PRIMARY KEY,
    entry_count INTEGER NOT NULL
  ) STRICT`,
  `CREATE TRIGGER increment_entry_count AFTER INSERT ON entries
  BEGIN ${INCREMENT_ENTRY_COUNT} END`,
  `CREATE TRIGGER decrement_entry_count AFTER DELETE ON entries
  BEGIN ${DECREMENT_ENTRY_COUNT} END`,
  `CREATE TRIGGER move_entry_count AFTER UPDATE ON entries
  WHEN new.archived <> old.archived
  BEGIN ${DECREMENT_ENTRY_COUNT} ${INCREMENT_ENTRY_COUNT} END`,
];
