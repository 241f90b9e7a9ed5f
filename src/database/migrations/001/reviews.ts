import { INSIGHTS_SCHEMA } from './insights';

export const REVIEW_SCHEMA = [
  `CREATE TABLE reviews (
    id TEXT PRIMARY KEY,
    entry_id TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
    follow_up_id TEXT REFERENCES follow_ups (id) ON DELETE SET NULL,
    outcome INTEGER CHECK (outcome BETWEEN 0 AND 5),
    manifested TEXT NOT NULL CHECK (manifested IN ('yes', 'partial', 'no', 'too_early')),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    moon TEXT NOT NULL,
    observations TEXT NOT NULL,
    CHECK ((outcome IS NULL) = (manifested = 'too_early'))
  ) STRICT`,
  'CREATE INDEX reviews_by_entry ON reviews (entry_id, created_at, outcome)',
  'CREATE INDEX reviews_by_follow_up ON reviews (follow_up_id)',

  ...INSIGHTS_SCHEMA,
];
