import { globSync, readFileSync } from 'node:fs';
import { RATE } from '../dev/sounds/loop';
import { faultsOf, measureLoop } from '../dev/sounds/measure';
import { listen } from './support/speaker';
import { expect, test } from './support/test';

test('the whistle, the clicker and a calming track all sound, without stopping each other', async ({
  app,
  page,
}) => {
  const heard = await listen(page);
  await app.onboard();
  await app.open('Train', 'Calming');
  await app.press(/^Slow piano/);
  const piano = { src: expect.stringContaining('piano'), sounding: true };
  await expect.poll(heard).toEqual([piano]);
  expect(await page.evaluate(() => navigator.mediaSession.metadata.title)).toBe('Slow piano');
  await app.choose('15 min');
  await expect(app.text(/^14:\d\d left$/)).toBeVisible();

  await app.open('Whistle');
  await app.role('slider', 'Frequency').press('ArrowRight');
  await expect(app.text('16,500 Hz')).toBeVisible();
  await app.press('Play the whistle');
  await expect.poll(heard).toMatchObject([piano, { sounding: true }]);
  await app.open('Clicker');
  await expect.poll(heard).toMatchObject([piano, { sounding: false }]);

  await app.button('Click').click({ clickCount: 10 });
  await expect(app.text('10 clicks')).toBeVisible();
  expect(await heard()).toMatchObject([
    piano,
    {},
    ...Array(10).fill({ src: expect.stringContaining('click') }),
  ]);

  await page.reload();
  await app.button('Click').press('Enter');
  await app.field('Cue word').fill('Sit');
  await app.press('End session');
  for (const text of ['0 clicks', 'Sit', '11 clicks']) await expect(app.text(text)).toBeVisible();
});

test('the twelve shipped tracks are long, seamless, equally loud and under 12 MB together', async ({
  page,
}) => {
  const files = globSync('assets/sounds/*.m4a').map((path) => ({ path, bytes: readFileSync(path) }));
  expect(files).toHaveLength(12);
  expect(files.reduce((size, { bytes }) => size + bytes.length, 0)).toBeLessThan(12e6);

  // The browser has the AAC decoder that Node lacks.
  await page.addScriptTag({ content: String(measureLoop) });
  for (const { path, bytes } of files) {
    const measured = await page.evaluate(
      async ([base64, rate]) => {
        const file = await (await fetch(`data:audio/mp4;base64,${base64}`)).arrayBuffer();
        const decoded = await new OfflineAudioContext(1, 1, rate).decodeAudioData(file);
        return window.measureLoop(decoded.getChannelData(0), rate);
      },
      [bytes.toString('base64'), RATE],
    );
    expect.soft(faultsOf(measured), `${path} ${JSON.stringify(measured)}`).toEqual([]);
  }
});
