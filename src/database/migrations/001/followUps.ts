export const FOLLOW_UP_SCHEMA = [
  `CREATE TABLE follow_ups (
    id TEXT PRIMARY KEY,
    entry_id TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
    origin TEXT NOT NULL,
    offset_minutes INTEGER NOT NULL,
    due_at TEXT NOT NULL,
    is_due_at_fixed INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('scheduled', 'due', 'reviewed', 'cancelled')),
    cancel_reason TEXT,
    has_scheduling_error INTEGER NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX follow_ups_by_entry ON follow_ups (entry_id, state, due_at)',
  'CREATE INDEX follow_ups_by_state ON follow_ups (state, due_at, entry_id)',
];
