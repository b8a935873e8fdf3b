export const health = `
CREATE TABLE health_entries (
  id TEXT PRIMARY KEY,
  dogId TEXT NOT NULL REFERENCES dogs ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('meal', 'water', 'medication', 'weight', 'vaccine')),
  at INTEGER NOT NULL,
  note TEXT,
  food TEXT,
  grams INTEGER,
  ml INTEGER,
  name TEXT,
  dose TEXT,
  kg REAL,
  dueNext TEXT,
  updatedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX health_by_dog ON health_entries (dogId, at, id);
CREATE INDEX health_by_type ON health_entries (dogId, type, at, id, kg);
CREATE INDEX health_by_name ON health_entries (dogId, type, name, at) WHERE name IS NOT NULL;

CREATE TABLE insights (
  id TEXT PRIMARY KEY,
  dogId TEXT NOT NULL REFERENCES dogs ON DELETE CASCADE,
  weekStart TEXT NOT NULL,
  summary TEXT NOT NULL,
  correlations TEXT NOT NULL CHECK (json_valid(correlations)),
  suggestions TEXT NOT NULL CHECK (json_valid(suggestions)),
  source TEXT NOT NULL CHECK (source IN ('ai', 'rules', 'demo')),
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX insights_by_dog ON insights (dogId, createdAt);
`;
