import { randomUUID } from 'expo-crypto';
import type { ChatReply } from '@shared/contracts/chat';
import { sourceOf } from '../backend/source';
import { read, type Sql, write } from '../db';
import { spend } from '../usage/records';
import { type ChatMessage, chatMessageSchema } from './message';

/** How many messages, or conversations, load at a time. */
export const PAGE_SIZE = 30;

type Thread = Pick<ChatMessage, 'dogId' | 'conversationId'>;

export interface Conversation extends Thread {
  /** The message that began it. */
  opening: string;
  lastAt: number;
}

const newest = (sql: Sql, { dogId, conversationId }: Thread, count: number) =>
  sql.all<ChatMessage>(
    `SELECT * FROM chat_messages WHERE dogId = ? AND conversationId = ?
     ORDER BY createdAt DESC, rowid DESC LIMIT ?`,
    dogId,
    conversationId,
    count,
  );

async function append(sql: Sql, draft: Omit<ChatMessage, 'id' | 'createdAt'>) {
  const [last] = await newest(sql, draft, 1);
  // A clock that was set back must not reorder the conversation.
  const createdAt = Math.max(Date.now(), (last?.createdAt ?? 0) + 1);
  const message = chatMessageSchema.parse({ ...draft, id: randomUUID(), createdAt });
  await sql.insert('chat_messages', message);
  return message;
}

/** Newest first. */
export const latestMessages = (thread: Thread, count: number) => read((sql) => newest(sql, thread, count));

export const saveQuestion = (question: Thread & Pick<ChatMessage, 'content' | 'emergency'>) =>
  write((sql) => append(sql, { ...question, role: 'user', source: null }));

/** Only this spends a message. A reply is dropped if its question was deleted, answered or followed by another. */
export const saveReply = (question: ChatMessage, answer: ChatReply) =>
  write(async (sql) => {
    const [last] = await newest(sql, question, 1);
    if (last?.id !== question.id) return;
    await append(sql, {
      ...question,
      role: 'assistant',
      content: answer.reply,
      emergency: null,
      source: sourceOf(answer),
    });
    // The model can add the vet banner, but never remove it.
    if (answer.urgent && !last.emergency)
      await sql.run(`UPDATE chat_messages SET emergency = 'other' WHERE id = ?`, question.id);
    await spend(sql, 'chatMessages');
  });

/** The one last written in comes first. */
export const listConversations = (dogId: string, count: number) =>
  read((sql) =>
    sql.all<Conversation>(
      `SELECT dogId, conversationId, createdAt AS lastAt,
         (SELECT content FROM chat_messages WHERE dogId = last.dogId AND conversationId = last.conversationId
          ORDER BY createdAt, rowid LIMIT 1) AS opening
       FROM chat_messages AS last
       WHERE dogId = ? AND rowid =
         (SELECT rowid FROM chat_messages WHERE dogId = last.dogId AND conversationId = last.conversationId
          ORDER BY createdAt DESC, rowid DESC LIMIT 1)
       ORDER BY createdAt DESC, rowid DESC LIMIT ?`,
      dogId,
      count,
    ),
  );

export const deleteConversation = ({ dogId, conversationId }: Thread) =>
  write((sql) =>
    sql.run('DELETE FROM chat_messages WHERE dogId = ? AND conversationId = ?', dogId, conversationId),
  );
