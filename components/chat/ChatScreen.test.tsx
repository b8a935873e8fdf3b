import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openApp } from '@/dev/jest/app';
import { addDog, failNext, rowsOf } from '@/dev/jest/records';
import { callFunction } from '@/lib/backend/functions';
import { saveQuestion } from '@/lib/chat/records';

jest.mock('@/lib/backend/functions');

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const answer = (reply) => ({ urgent: false, reply, model: 'small' });

async function send(text) {
  await fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await press('Send');
}

let dog;
beforeEach(async () => {
  callFunction.mockReset();
  dog = await addDog();
});

test('a reply is drawn as markdown with no warning and no image, and a web link opens once confirmed', async () => {
  await openApp('/chat');
  await screen.findByText('Suggested questions');
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  callFunction.mockResolvedValue(
    answer(
      '# Plan\n1. **Stop** [guide](https://dogs.invalid/a) [ring](tel:1)\n\n[![x](https://dogs.invalid/pixel)](sms:1)',
    ),
  );
  await send('He pulls');
  await press('guide', 'link');
  expect(screen.queryByRole('link', { name: 'ring' })).toBeNull();
  expect(screen.container.queryAll(({ type }) => type === 'Image')).toEqual([]);
  expect(Linking.openURL).not.toHaveBeenCalled();
  await press('Open');
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('https://dogs.invalid/a'));
  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
});

test('an emergency does not wait for the reply before it', async () => {
  await openApp('/chat');
  callFunction.mockReturnValue(new Promise(() => {}));
  await send('He pulls');
  await screen.findByLabelText('Writing a reply');
  await send('now he is choking');
  await screen.findByText('See a vet now');
  expect(callFunction.mock.calls.map((call) => call[3].aborted)).toEqual([true, false]);
});

test.each([
  ['cannot be stored', 'He ate rat poison', /That was not saved/],
  ['is too long', `${'Long story. '.repeat(200)}He ate rat poison`, /2,000 characters or fewer/],
])('an emergency that %s still gets the banner, and keeps its text', async (_, text, reason) => {
  await openApp('/chat');
  failNext(/INSERT INTO chat_messages/);
  await send(text);
  await screen.findByText('See a vet now');
  await screen.findByText(reason);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
  expect(callFunction).not.toHaveBeenCalled();
});

test('a long chat opens at its end, pages back, and can be deleted', async () => {
  const thread = { dogId: dog.id, conversationId: crypto.randomUUID(), emergency: null };
  for (let number = 1; number <= 31; number++) await saveQuestion({ ...thread, content: `Note ${number}` });
  await openApp('/chat');
  await screen.findByText('This has no reply yet');
  expect(screen.queryByText('Note 1')).toBeNull();
  await press('Show earlier messages');
  await screen.findByText('Note 1');

  await press('Earlier chats');
  await press(/^Delete the chat/);
  await press('Delete');
  await screen.findByText('No chats yet');
  expect(await rowsOf('chat_messages')).toEqual([]);
});
