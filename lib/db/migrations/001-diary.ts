export const diary = `
CREATE TABLE dogs (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  breed TEXT,
  birthDate TEXT,
  sex TEXT NOT NULL CHECK (sex IN ('m', 'f', 'unknown')),
  photoUri TEXT,
  earShape TEXT,
  tailShape TEXT,
  xp INTEGER NOT NULL CHECK (xp >= 0),
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE scans (
  id TEXT PRIMARY KEY,
  dogId TEXT NOT NULL REFERENCES dogs ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('bark', 'body')),
  result TEXT NOT NULL
    CHECK (result IN ('playful', 'alert', 'hungry', 'anxious', 'attention', 'happy', 'curious')),
  confidence REAL NOT NULL CHECK (confidence BETWEEN 0 AND 1),
  explanation TEXT NOT NULL,
  tip TEXT NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('ai', 'rules', 'guided', 'demo')),
  situation TEXT,
  cues TEXT CHECK (cues IS NULL OR json_valid(cues)),
  pitchHz REAL,
  durationMs INTEGER,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX scans_by_dog ON scans (dogId, createdAt);
CREATE INDEX scans_by_kind ON scans (dogId, kind, createdAt);

CREATE TABLE diary_entries (
  id TEXT PRIMARY KEY,
  dogId TEXT NOT NULL REFERENCES dogs ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('scan', 'note', 'walk')),
  refId TEXT UNIQUE,
  text TEXT,
  mood TEXT CHECK (mood IN ('happy', 'anxious', 'curious', 'alert', 'tired')),
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX diary_by_dog ON diary_entries (dogId, createdAt, id);
CREATE INDEX diary_by_type ON diary_entries (dogId, type, createdAt, id);
CREATE INDEX diary_moods ON diary_entries (dogId, createdAt) WHERE mood IS NOT NULL;

CREATE TRIGGER scan_takes_its_entry AFTER DELETE ON scans BEGIN
  DELETE FROM diary_entries WHERE refId = old.id;
END;

CREATE TABLE achievements (id TEXT PRIMARY KEY, unlockedAt INTEGER) STRICT;

CREATE TABLE usage_counters (
  date TEXT PRIMARY KEY,
  scans INTEGER NOT NULL DEFAULT 0,
  chatMessages INTEGER NOT NULL DEFAULT 0
) STRICT;
`;
