import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '@/dev/jest/app';
import { addDog, failNext, rowsOf } from '@/dev/jest/records';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a note that could not be saved says so, stays in its form, and saves on the next try', async () => {
  await addDog();
  await openApp('/log');
  await screen.findByText('The diary is empty');
  await press('Add a note');
  await fireEvent.changeText(screen.getByLabelText('Note'), 'Hid from the hoover');
  failNext(/INTO diary_entries/);
  await press('Save');
  expect(await screen.findByText(/^That was not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Hid from the hoover');

  await press('Save');
  expect(await screen.findByText('Hid from the hoover')).toBeOnTheScreen();
  expect(await rowsOf('dogs')).toMatchObject([{ xp: 5 }]);
});
