import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '@/dev/jest/app';
import { addDog, failNext, rowsOf } from '@/dev/jest/records';
import { sweepCache } from '@/lib/device/cache';
import { loadSettings } from '@/lib/settings/storage';
import { abandonWalk } from '@/stores/walk';

jest.mock('@/lib/device/cache');
jest.mock('@/stores/walk', () => ({ ...jest.requireActual('@/stores/walk'), abandonWalk: jest.fn() }));

async function deleteAndConfirm() {
  for (const name of ['Delete dog', 'Delete'])
    await fireEvent.press(await screen.findByRole('button', { name }));
}

test('deleting the last dog stops its walk first, sweeps the cache after, and leads to a new dog', async () => {
  const { id } = await addDog();
  await openApp(`/dog/${id}`, { reminderOn: true });
  await screen.findByText('Edit profile');
  const dogsAt = {};
  abandonWalk.mockImplementation(async (dogId) => (dogsAt[dogId] = (await rowsOf('dogs')).length));
  sweepCache.mockImplementation(async () => (dogsAt.sweep = (await rowsOf('dogs')).length));

  failNext(/DELETE FROM dogs/);
  await deleteAndConfirm();
  expect(await screen.findByText(/^That was not saved/)).toBeOnTheScreen();
  expect(dogsAt).toEqual({ [id]: 1 });

  await deleteAndConfirm();
  expect(await screen.findByText('Your dog')).toBeOnTheScreen();
  expect(dogsAt).toEqual({ [id]: 1, sweep: 0 });
  expect(await loadSettings()).toMatchObject({ reminderOn: false, disclaimerAccepted: true });
});
