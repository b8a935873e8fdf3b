export const walks = `
CREATE TABLE walks (
  id TEXT PRIMARY KEY,
  dogId TEXT NOT NULL REFERENCES dogs ON DELETE CASCADE,
  startedAt INTEGER NOT NULL,
  endedAt INTEGER,
  status TEXT NOT NULL CHECK (status IN ('active', 'paused', 'completed')),
  distanceM REAL NOT NULL,
  durationS INTEGER NOT NULL,
  movingS INTEGER NOT NULL,
  paceSecPerKm REAL,
  mood TEXT CHECK (mood IN ('happy', 'anxious', 'curious', 'alert', 'tired')),
  routePolyline TEXT NOT NULL,
  resumedAt INTEGER
) STRICT;
CREATE INDEX walks_by_dog ON walks (dogId, endedAt, id);
CREATE INDEX walks_by_end ON walks (endedAt);
CREATE UNIQUE INDEX one_open_walk ON walks (status <> 'completed') WHERE status <> 'completed';

CREATE TRIGGER walk_takes_its_entry AFTER DELETE ON walks BEGIN
  DELETE FROM diary_entries WHERE refId = old.id;
END;

CREATE TABLE walk_points (
  id TEXT PRIMARY KEY,
  walkId TEXT NOT NULL REFERENCES walks ON DELETE CASCADE,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  accuracyM REAL,
  t INTEGER NOT NULL,
  stretch INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX points_by_walk ON walk_points (walkId, t);

CREATE TABLE markers (
  id TEXT PRIMARY KEY,
  walkId TEXT NOT NULL REFERENCES walks ON DELETE CASCADE,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  label TEXT NOT NULL CHECK (length(label) <= 40),
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX markers_by_walk ON markers (walkId);
`;
