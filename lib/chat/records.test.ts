import { addDog, failNext, rowsOf } from '@/dev/jest/records';
import { chatRequestSchema } from '@shared/contracts/chat';
import { callFunction } from '../backend/functions';
import { usedToday } from '../usage/records';
import { askBehaviourist } from './ask';
import { deleteConversation, latestMessages, listConversations, saveQuestion, saveReply } from './records';

jest.mock('../backend/functions');

const CALM = { urgent: false, reply: 'Reward calm.', model: 'small' };
const newThread = (dog) => ({ dogId: dog.id, conversationId: crypto.randomUUID() });
const say = (thread, content, emergency = null) => saveQuestion({ ...thread, content, emergency });

afterEach(() => jest.restoreAllMocks());

test('the context is the last 20 messages of this conversation, and the profile without its photo', async () => {
  const dog = await addDog('Pip', { breed: 'Collie', photoUri: 'data:image/jpeg;base64,/9j/' });
  const thread = newThread(dog);
  for (let turn = 1; turn <= 12; turn++) await saveReply(await say(thread, `Question ${turn}`), CALM);
  await say(newThread(dog), 'Elsewhere');
  callFunction.mockResolvedValue(CALM);
  await askBehaviourist(await say(thread, 'Last'), dog, new AbortController().signal);

  const request = callFunction.mock.lastCall[1];
  expect(chatRequestSchema.parse(request)).toEqual(request);
  expect(request.dog).toEqual({ name: 'Pip', breed: 'Collie', sex: 'unknown', ageMonths: null });
  expect(request.messages).toHaveLength(20);
  expect([request.messages[1].content, request.messages[19].content]).toEqual(['Question 4', 'Last']);
});

test('a reply and its cost are stored together, once', async () => {
  const question = await say(newThread(await addDog()), 'Hello');
  failNext(/usage_counters/);
  await expect(saveReply(question, CALM)).rejects.toThrow('storage');
  expect(await rowsOf('chat_messages')).toHaveLength(1);

  await Promise.all([saveReply(question, CALM), saveReply(question, CALM)]);
  expect(await rowsOf('chat_messages')).toHaveLength(2);
  expect(await usedToday('chatMessages')).toBe(1);
});

test('a late reply does not bring a deleted chat back', async () => {
  const question = await say(newThread(await addDog()), 'Hello');
  await deleteConversation(question);
  await saveReply(question, CALM);
  expect([await rowsOf('chat_messages'), await usedToday('chatMessages')]).toEqual([[], 0]);
});

test.each([
  [null, true, 'other'],
  ['poison', false, 'poison'],
  ['poison', true, 'poison'],
])('a banner of %s, with the model saying urgent is %s, ends as %s', async (before, urgent, after) => {
  const question = await say(newThread(await addDog()), 'Hello', before);
  await saveReply(question, { ...CALM, urgent });
  expect((await latestMessages(question, 2)).map(({ emergency }) => emergency)).toEqual([null, after]);
});

test('a clock that is set back keeps the order', async () => {
  const question = await say(newThread(await addDog()), 'Hello');
  jest.spyOn(Date, 'now').mockReturnValue(question.createdAt - 3_600_000);
  await saveReply(question, CALM);
  expect((await latestMessages(question, 2)).map(({ role }) => role)).toEqual(['assistant', 'user']);
});

test('a dog’s conversations are named by their opening, the last written in first', async () => {
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now++);
  const dog = await addDog();
  const first = await say(newThread(dog), 'First');
  await say(newThread(dog), 'Second');
  await say(newThread(await addDog('Juno')), 'About Juno');
  await say(first, 'More');
  expect((await listConversations(dog.id, 9)).map(({ opening }) => opening)).toEqual(['First', 'Second']);
});
