import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { openApp } from '@/dev/jest/app';
import { addDog } from '@/dev/jest/records';
import { answer, reply, requests, session } from '@/dev/jest/supabase';
import { TEST_LOGIN } from '@/dev/logins';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function createAccount() {
  await press('Create account', 'radio');
  await type('Email', TEST_LOGIN.email);
  await type('Password', TEST_LOGIN.password);
  await press('Create account');
}

beforeEach(() => addDog());

test('a release names both plans without prices, and refuses to sell before asking for an account', async () => {
  await openApp('/paywall?reason=tracks');
  expect(await screen.findAllByRole('radio')).toHaveLength(2);
  expect(screen.getByText('That track is part of Premium')).toBeOnTheScreen();
  expect(screen.queryByText(/\d[.,]\d\d/)).toBeNull();
  await press('Subscribe');
  expect(await screen.findByText('The store is not connected')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('Restore leads through sign-in and back to where the owner was', async () => {
  answer('signup', session());
  answer('entitlements', reply([{ plan: 'yearly' }]));
  await openApp('/settings');
  await press('Upgrade to Premium');
  await press('Restore');
  await createAccount();
  expect(await screen.findByText(/^Active\./)).toBeOnTheScreen();

  await press('Manage subscription', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringMatching(Platform.OS === 'ios' ? /apple/ : /google/),
  );
});

test('Back from the code keeps what was typed, and going on again mails no second code', async () => {
  answer('signup', reply({ id: 'owner', identities: [{}] }));
  await openApp('/settings');
  await press(/^Sign in/);
  await createAccount();
  await type('Six-digit code', '012');
  await press('Continue');
  expect(await screen.findByText('Enter all six digits.')).toBeOnTheScreen();
  await press('Back');
  await press('Create account');
  expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});
