export const chat = `
CREATE TABLE chat_messages (
  id TEXT PRIMARY KEY,
  dogId TEXT NOT NULL REFERENCES dogs ON DELETE CASCADE,
  conversationId TEXT NOT NULL,
  role TEXT NOT NULL CHECK (role IN ('user', 'assistant')),
  content TEXT NOT NULL,
  emergency TEXT,
  source TEXT CHECK (source IN ('ai', 'rules', 'demo')),
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX chat_by_dog ON chat_messages (dogId, createdAt);
CREATE INDEX chat_by_conversation ON chat_messages (dogId, conversationId, createdAt);
`;
