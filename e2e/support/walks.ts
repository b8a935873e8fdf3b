import { northOf, stroller, strollFixes } from '../../dev/walks/stroll';

/** Chooses where the stand-in gets its fixes, for this page and after a reload. */
export async function takeLocationFrom(page, source) {
  const choose = (chosen) => void (globalThis.locationSource = chosen);
  await page.addInitScript(choose, source);
  await page.evaluate(choose, source);
}

/** Starts a walk from any tab. The page's clock then stands still, except as the walker moves it. */
export async function startWalk(app, advance = stroller()) {
  const { page } = app;
  let now = await page.evaluate(() => Date.now());
  const send = (fixes) => page.evaluate((batch) => globalThis.sendFixes(batch), fixes);
  const wait = (seconds) => page.clock.setFixedTime((now += 1000 * seconds));

  await wait(0);
  await takeLocationFrom(page, 'script');
  await app.open('Log', 'Walks');
  await app.press('Start Walk');
  await app.button('Pause').waitFor();
  return {
    wait,
    /** Moves on with no fixes. */
    advance,
    async go(metres, seconds) {
      const fixes = strollFixes({ from: now, metres, seconds, everyS: 5 }, advance);
      await wait(seconds);
      await send(fixes);
    },
    /** One fix, a moment from now and some way north of the walker. */
    stray: ({ northM, accuracyM, afterS = 0 }) =>
      send([{ ...northOf(advance(0), northM), accuracyM, t: now + 1000 * afterS }]),
  };
}

export async function dropMarker(app, label) {
  await app.press('Drop marker');
  await app.field('Label').fill(label);
  await app.press('Save marker');
  await app.button('Save marker').waitFor({ state: 'hidden' });
}

export async function saveWalk(app, mood) {
  await app.choose(mood);
  await app.press('Save walk');
  await app.text('Walk complete').waitFor();
}

/** Records a whole walk from any tab and ends on Log › Walks. The page's clock runs on, `seconds` ahead. */
export async function finishWalk(app, { metres = 1000, seconds = 600, mood = 'Happy', marker = '' } = {}) {
  const walker = await startWalk(app);
  await walker.go(metres, seconds);
  if (marker) await dropMarker(app, marker);
  await app.press('Stop');
  await saveWalk(app, mood);
  await app.page.clock.setSystemTime(await app.page.evaluate(() => Date.now()));
  await app.press('Done');
  await app.button('Start Walk').waitFor();
}
