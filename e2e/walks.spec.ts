import { northOf } from '../dev/walks/stroll';
import { expect, test } from './support/test';
import { dropMarker, finishWalk, saveWalk, startWalk, takeLocationFrom } from './support/walks';

const GATE = { lat: 53.35, lng: -6.33 };

async function expectTexts(app, ...texts) {
  for (const text of texts) await expect(app.text(text)).toBeVisible();
}

test('1,000 m in 10 minutes ignores a point of 80 m accuracy', { tag: '@check-06' }, async ({ app }) => {
  await app.onboard();
  let northM = 0;
  const walker = await startWalk(app, (metres) => northOf(GATE, (northM += metres)));
  await walker.go(450, 270);
  // Near enough to have walked to, so only its accuracy rules it out.
  await walker.stray({ northM: -80, accuracyM: 80, afterS: 30 });
  await walker.wait(60);
  walker.advance(100);
  await walker.go(450, 270);
  const figures = ['1.00 km', '10:00', '10:00/km'];
  await expectTexts(app, 'GPS good', ...figures);
  await app.press('Stop');
  await walker.wait(90);
  await saveWalk(app, 'Tired');
  await expectTexts(app, '+20 XP', ...figures);
  await app.press('Done');
  await expectTexts(app, '1 walk · 10 min');
});

test('the marker reaches the detail, and the mood the diary', { tag: '@check-07' }, async ({ app }) => {
  await app.onboard();
  await finishWalk(app, { marker: 'The big oak', mood: 'Happy' });
  await app.open('Home');
  await expectTexts(app, /^20 \/ 50 XP$/);
  await app.open('Log', 'Diary');
  await app.press(/^Walk.*Happy/);
  await expectTexts(app, '1. The big oak', 'Happy', '1.00 km');
  await expect(app.role('img', 'Map of the route, with 1 marker')).toBeVisible();

  await app.press('Delete walk');
  await app.press('Delete');
  await app.open('Walks');
  await expectTexts(app, 'No walks yet');
});

test('a reload in the middle of a walk loses no point or marker', async ({ app, page }) => {
  await app.onboard();
  const walker = await startWalk(app);
  await walker.go(400, 300);
  await dropMarker(app, 'Pond');
  const drawing = () => app.role('img', 'Map of the route, with 1 marker').innerHTML();
  const before = await drawing();
  await walker.wait(900);
  await page.reload();
  await expectTexts(app, /^The app was closed/, '0.40 km', '5:00');
  await expect(app.button('Finish')).toBeVisible();

  await app.press('Resume');
  await expect.poll(drawing).toBe(before);
  walker.advance(150);
  await walker.go(200, 120);
  await app.press('Stop');
  await saveWalk(app, 'Curious');
  await app.press('View walk');
  await expectTexts(app, '1. Pond', '0.60 km', '7:00', /15 min paused$/);
});

test('a walk under a minute is discarded only after asking', async ({ app }) => {
  await app.onboard();
  const walker = await startWalk(app);
  await walker.go(70, 55);
  await app.press('Stop');
  await app.press('Keep walking');
  await app.press('Back');
  await app.open('Chat');
  await app.press(/^Walk in progress/);
  await app.press('Stop');
  await app.press('Discard');
  await app.open('Log', 'Walks');
  await expectTexts(app, 'No walks yet');
  await expect(app.button(/^Walk in progress/)).toBeHidden();
});

test('a refused location is explained, and once allowed the browser’s own is used', async ({
  app,
  context,
  page,
}) => {
  const moveTo = ({ lat, lng }) => context.setGeolocation({ latitude: lat, longitude: lng, accuracy: 5 });
  await page.clock.setFixedTime(new Date('2027-03-10T09:00Z'));
  await app.onboard();
  await takeLocationFrom(page, 'device');
  await context.grantPermissions([]);
  await app.open('Log', 'Walks');
  await app.press('Start Walk');
  await expectTexts(app, 'Location is not allowed');

  await app.press('Settings');
  await context.grantPermissions(['geolocation']);
  await moveTo(GATE);
  await app.press('Retry');
  await expectTexts(app, 'GPS good', /^Keep Pawlance on screen/);
  await page.clock.setFixedTime(new Date('2027-03-10T09:01Z'));
  await moveTo(northOf(GATE, 100));
  await expectTexts(app, '0.10 km');
});

test.describe('the reminder', () => {
  const toggle = (app) => app.role('switch', /^Daily reminder/);

  test(
    'fires at its time, unless a walk was completed that day',
    { tag: '@check-09' },
    async ({ app, context, page }) => {
      const titles = () => page.evaluate(() => globalThis.notified.map(({ title }) => title));
      await page.addInitScript(() => {
        globalThis.notified = [];
        globalThis.Notification = class extends Notification {
          constructor(...details) {
            super(...details);
            globalThis.notified.push(this);
          }
        };
      });
      await context.grantPermissions(['notifications']);
      await page.clock.install({ time: new Date('2027-03-10T17:00Z') });
      await app.onboard();
      await app.press('Settings');
      await page.clock.setSystemTime(new Date('2027-03-10T18:00Z'));
      await app.field('Reminder time').fill('18:01');
      await toggle(app).click();
      await expect(toggle(app)).toBeChecked();
      await expectTexts(app, /works only while Pawlance is open/);
      expect(await titles()).toEqual([]);
      await page.clock.fastForward('01:00');
      await expect.poll(titles).toEqual(['Time for a walk']);
      await page.evaluate(() => globalThis.notified[0].dispatchEvent(new Event('click')));
      await expect(app.button('Start Walk')).toBeVisible();

      await page.clock.fastForward('20:00:00');
      await finishWalk(app);
      await page.clock.fastForward('05:00:00');
      await page.clock.runFor(2000);
      expect(await titles()).toHaveLength(1);
      await page.clock.fastForward('24:00:00');
      await expect.poll(titles).toHaveLength(2);
    },
  );

  test('stays off when notifications are refused', async ({ app, context }) => {
    await context.grantPermissions([]);
    await app.onboard();
    await app.press('Settings');
    await toggle(app).click();
    await expectTexts(app, 'Notifications are not allowed');
    await expect(toggle(app)).not.toBeChecked();
  });
});
