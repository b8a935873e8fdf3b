export const training = `
CREATE TABLE training_sessions (
  id TEXT PRIMARY KEY,
  dogId TEXT NOT NULL REFERENCES dogs ON DELETE CASCADE,
  clicks INTEGER NOT NULL CHECK (clicks >= 0),
  cue TEXT,
  startedAt INTEGER NOT NULL,
  endedAt INTEGER
) STRICT;
CREATE INDEX training_by_dog ON training_sessions (dogId, startedAt);
CREATE INDEX training_open ON training_sessions (dogId, startedAt) WHERE endedAt IS NULL;
`;
