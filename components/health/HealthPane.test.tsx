import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '@/dev/jest/app';
import { addDog, failNext, rowsOf } from '@/dev/jest/records';
import { saveHealthEntry } from '@/lib/health/records';

const HOUR = 3_600_000;
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('the medication form says when the medicine named in it was last given', async () => {
  const dose = { dogId: (await addDog()).id, type: 'medication', dose: '1 tablet' };
  await saveHealthEntry({ ...dose, id: 'a', name: 'Wormer', at: Date.now() - 5.9 * HOUR });
  await saveHealthEntry({ ...dose, id: 'b', name: 'Antibiotic', at: Date.now() - 2 * HOUR });
  await openApp('/log?section=health');
  await press('Medication');
  expect(await screen.findByText('Last given 2 hours ago')).toBeOnTheScreen();
  await type('Medicine', ' wormer');
  expect(screen.getByText('Last given 5 hours ago')).toBeOnTheScreen();
  await type('Medicine', 'Ear drops');
  expect(screen.queryByText(/^Last given/)).toBeNull();
});

test('a typed weight survives Close and a failed save, and is charted in pounds', async () => {
  await addDog();
  await openApp('/log?section=health', { weightUnit: 'lb' });
  await press('Weight');
  await type('Weight (lb)', '27,5');
  await press('Close');
  await press('Keep it');
  failNext(/INSERT INTO health_entries/);
  await press('Save');
  expect(await screen.findByText(/^That was not saved/)).toBeOnTheScreen();
  await press('Save');
  expect(await screen.findByLabelText(/^Weight: .* 27\.5 lb$/)).toBeOnTheScreen();
  expect(await rowsOf('health_entries')).toMatchObject([{ kg: 12.47379 }]);
});
