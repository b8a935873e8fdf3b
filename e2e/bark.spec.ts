import { BARK_HZ, putAtMicrophone, recordBark, withMicrophone } from './support/barks';
import { expect, test } from './support/test';

test.use({ ...withMicrophone, permissions: ['microphone'] });

/** Opens the recorder, and returns the bodies that it goes on to send. */
async function openBark(app) {
  const sent = [];
  app.page.on(
    'request',
    (request) => request.url().includes('analyze-bark') && sent.push(request.postDataJSON()),
  );
  await app.onboard();
  await app.open('Translate', 'Bark');
  return sent;
}

test('a bark at the microphone becomes a diary entry, and only numbers are sent', async ({ app, page }) => {
  const sent = await openBark(app);
  await app.choose('Visitor');
  await recordBark(app, undefined, 4);
  await expect(app.role('heading', 'Alert')).toBeVisible();

  const [{ situation, ...numbers }] = sent;
  expect([sent.length, situation]).toEqual([1, 'visitor']);
  expect(Object.values(numbers).every(Number.isFinite)).toBe(true);
  expect(Math.abs(numbers.pitchHz / BARK_HZ - 1)).toBeLessThan(0.05);

  await app.press('Save to diary');
  await expect(app.text('2 of 3 scans left')).toBeVisible();
  await page.goto('/log');
  await app.press(/^Bark.*Alert/);
  await expect(app.text(`${numbers.pitchHz} Hz`)).toBeVisible();
  await expect(app.button('Play the recording')).toBeHidden();
});

test('half a second is too short, and nothing is sent', { tag: '@check-04' }, async ({ app }) => {
  const sent = await openBark(app);
  putAtMicrophone();
  // Timed inside the page, so that a busy test runner cannot stretch the hold past a second.
  await app.button('Hold to record').evaluate(async (button) => {
    button.dispatchEvent(new MouseEvent('mousedown', { bubbles: true, buttons: 1 }));
    await new Promise((resolve) => setTimeout(resolve, 500));
    button.dispatchEvent(new MouseEvent('mouseup', { bubbles: true }));
  });
  await expect(app.text('Too short')).toBeVisible();

  await recordBark(app, { gain: 0.001 });
  await expect(app.text('No bark heard')).toBeVisible();
  await expect(app.text('3 of 3 scans left')).toBeVisible();
  expect(sent).toEqual([]);
});

test(
  'offline, the recording is kept for playback and Retry',
  { tag: '@check-05' },
  async ({ app, context }) => {
    const sent = await openBark(app);
    await context.setOffline(true);
    await recordBark(app, undefined, 2);
    await expect(app.text('You are offline')).toBeVisible();

    await Promise.all([app.button('Stop playing').waitFor(), app.press('Play the recording')]);
    await expect(app.button('Play the recording')).toBeVisible();
    await expect(app.text(/did not work/)).toBeHidden({ timeout: 1_000 });

    await context.setOffline(false);
    await app.press('Retry');
    await expect(app.button('Save to diary')).toBeVisible();
    expect(sent).toEqual([sent[0], sent[0]]);
  },
);
