// The `app` fixture fails these on any console warning, too.
import { addAccount, startSignedIn } from './support/account';
import { recordBark, withMicrophone } from './support/barks';
import { sendChat } from './support/chat';
import { addNote } from './support/diary';
import { logWater } from './support/health';
import { downloadExport, openSettings } from './support/records';
import { saveGuidedScan, scanPhoto } from './support/scans';
import { expect, stack, test } from './support/test';
import { finishWalk } from './support/walks';

test.use({ ...withMicrophone, permissions: ['microphone'] });

test('a day that uses every feature contacts no host but the app and its Supabase', async ({
  app,
  page,
  context,
}) => {
  test.slow();
  const hosts = new Set();
  context.on('request', (request) => hosts.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => hosts.add(socket.url()));

  await startSignedIn(app, await addAccount());
  await app.press('Back');
  await scanPhoto(app);
  await app.press('Save to diary');
  await app.open('Bark');
  await recordBark(app);
  await app.press('Save to diary');
  await app.open('Train', 'Whistle');
  await app.press('Play the whistle');
  await app.open('Clicker');
  await app.press('Click');
  await app.press('End session');
  await app.open('Calming');
  await app.press(/^Warm noise/);
  await finishWalk(app, { marker: 'Pond' });
  await logWater(app, '500');
  await app.open('Diary');
  await addNote(app, 'A full day', 'Tired');
  await app.open('Insights');
  await app.press('Generate');
  await app.text('Demo answer').waitFor();
  await sendChat(app, 'How do I teach a recall?');
  await app.role('article').waitFor();
  await openSettings(app);

  const { records } = JSON.parse(await downloadExport(app));
  expect(Object.keys(records).filter((table) => records[table].length === 0)).toEqual(['walk_points']);
  expect(records.dogs).toMatchObject([{ xp: 10 + 10 + 20 + 5 + 5 }]);
  expect([...hosts].sort()).toEqual([stack.appUrl, stack.backend.url].sort());
});

test('every stacked screen opens from its address, and Back leads to the tabs', async ({ app, page }) => {
  await app.onboard();
  for (const address of [
    'achievements',
    'dog/new',
    'guide',
    'guided',
    'health-history',
    'paywall',
    'privacy',
    'settings',
    'sign-in',
    'terms',
  ]) {
    await page.goto(address);
    await app.press('Back');
    await expect(app.role('tab', 'Home'), address).toBeVisible();
  }
  // These show something that a reload drops, so they lead to where it is made.
  for (const [address, tab] of [
    ['reading', 'Body scanner'],
    ['bark-reading', 'Bark'],
  ]) {
    await page.goto(address);
    await expect(app.role('tab', tab)).toHaveAttribute('aria-selected', 'true');
  }
});

test('a saved scan survives a reload, and a link to anything deleted says so and leads Home', async ({
  app,
  page,
}) => {
  await app.onboard();
  await saveGuidedScan(app);
  await app.open('Log');
  await app.press(/Happy/);
  await app.button('Delete scan').waitFor();
  const link = page.url();
  await page.reload();
  await app.press('Delete scan');
  await app.press('Delete');
  await app.role('tab', 'Home').waitFor();

  for (const address of [link, 'walk/gone', 'walk/summary/gone', 'dog/gone', 'ask?dogId=gone', 'nowhere']) {
    await page.goto(address);
    await app.press('Go to Home');
    await expect(app.role('tab', 'Home'), address).toHaveAttribute('aria-selected', 'true');
  }
});
