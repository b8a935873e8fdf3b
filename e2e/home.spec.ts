import { dogPhoto } from '../dev/driver/photos';
import { addDog, addNote } from './support/diary';
import { logWater } from './support/health';
import { downloadExport, loadDemoMonth, openSettings } from './support/records';
import { expect, test } from './support/test';
import { finishWalk } from './support/walks';

const CELEBRATION = /^Badge unlocked|reached bond level/;
const ANY_ENTRY = /^(Body scan|Bark|Note|Walk) \d\d:\d\d/;

test('a note is written, edited, filtered and deleted, and sets the day’s mood', async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-03-10T22:00:00Z') });
  await app.onboard();
  await app.open('Log');
  await app.press('Add a note');
  await app.field('Note').fill('a'.repeat(2001));
  await app.press('Save');
  await expect(app.text('Use 2,000 characters or fewer. This has 2,001.')).toBeVisible();
  await app.field('Note').fill('Hid from the hoover');
  await app.choose('Anxious');
  await app.press('Close');
  await app.press('Keep it');
  await app.button('Save').evaluate((button) => [button.click(), button.click()]);
  await expect(app.button(/^Note.*Anxious.*Hid from the hoover/)).toHaveCount(1);

  await app.press(/^Note/);
  await app.field('Note').fill('Sniffed the hoover');
  await app.choose('Curious');
  await app.press('Save');
  await app.choose('Scans');
  await expect(app.text('No scans yet')).toBeVisible();
  await app.choose('Notes');
  await expect(app.role('heading', 'Today')).toBeVisible();
  await app.open('Home');
  await expect(app.button(/^Today’s mood Curious Note · 22:/)).toBeVisible();

  await page.clock.fastForward('02:00:00');
  await app.press('Last mood Curious Note · Yesterday');
  await expect(app.role('heading', 'Yesterday')).toBeVisible();
  await app.press(/^Note.*Sniffed the hoover/);
  await app.press('Delete');
  await app.text('Delete this note?').waitFor();
  await app.press('Delete');
  await expect(app.text('No notes yet')).toBeVisible();
  await app.open('Home');
  await expect(app.text('No mood yet – try a scan')).toBeVisible();
  await expect(app.text('5 / 50 XP')).toBeVisible();
});

test('an import and a dog switch celebrate nothing, and a long diary scrolls to its first entry', async ({
  app,
  page,
}) => {
  await app.onboard({ name: 'Rex' });
  const { records, settings } = await loadDemoMonth(app);
  await expect(app.button(/^Newest/)).toBeVisible();
  for (const name of ['Rex', 'Pip']) {
    await app.choose(name);
    await app.button(`Edit ${name}`).waitFor();
    expect(await app.text(CELEBRATION).count()).toBe(0);
  }

  const entries = records.diary_entries.filter(({ dogId }) => dogId === settings.activeDogId);
  await app.open('Log');
  await app.button(ANY_ENTRY).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    expect(await app.text(entries.find(({ text }) => text).text).count()).toBe(1);
  }).toPass({ intervals: [100] });
  await expect.poll(() => app.button(ANY_ENTRY).count()).toBeLessThan(entries.length);
});

test(
  'a deleted dog takes its walks and health entries with it',
  { tag: '@check-11' },
  async ({ app, page }) => {
    await app.onboard({ name: 'Juno' });
    await app.open('Log');
    await addNote(app, 'Slept all night');
    await app.open('Home');
    await addDog(app, 'Pip');
    await finishWalk(app, { marker: 'Pond' });
    await Promise.all([app.text('Badge unlocked: First health entry').waitFor(), logWater(app, '500')]);
    await expect(app.button(/^500 ml Water/)).toBeVisible();
    await app.open('Diary');
    await app.press(/^Walk.*Happy.*km in 10 min/);
    await expect(app.text('1. Pond').first()).toBeVisible();
    const walkAddress = page.url();
    await app.press('Back');
    await app.open('Home');
    await expect(app.button('Walk streak 1 day')).toBeVisible();

    await app.press('Edit Pip');
    await app.press('Delete dog');
    await app.press('Cancel');
    await app.press('Delete dog');
    await app.press('Delete');
    await expect(app.button('Edit Juno')).toBeVisible();
    await expect(app.role('radio', 'Pip')).toBeHidden();
    await expect(app.button(/^Walk streak 0 days/)).toBeVisible();
    await app.open('Log', 'Diary');
    await expect(app.button(ANY_ENTRY)).toHaveText([/Slept all night/]);
    await app.open('Walks');
    await expect(app.text('No walks yet')).toBeVisible();
    await app.open('Health');
    await expect(app.text('Log your first entry').first()).toBeVisible();
    await expect(app.button(/^500 ml Water/)).toBeHidden();

    await openSettings(app);
    const { records } = JSON.parse(await downloadExport(app));
    expect(records).toMatchObject({ dogs: [{ name: 'Juno' }], walks: [], markers: [], health_entries: [] });
    await page.goto(walkAddress);
    await expect(app.text('Nothing here')).toBeVisible();
  },
);

test('a profile keeps its photo and suggested breed, and deleting the last dog leads to a new one', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.press('Edit Pip');
  const chooser = page.waitForEvent('filechooser');
  await app.press('Add a photo');
  await (await chooser).setFiles(await dogPhoto());
  await app.button('Remove photo').waitFor();
  await app.field('Breed').fill('coll');
  await app.press('Border collie');
  await app.press('Save');
  await app.button('Edit Pip').waitFor();
  await page.reload();
  await expect(app.text('Border collie')).toBeVisible();
  await expect(app.button('Edit Pip').locator('img')).toBeVisible();

  await app.press('Edit Pip');
  await app.field('Name').fill('Half typed');
  await app.press('Delete dog');
  await app.press('Delete');
  await app.role('heading', 'Your dog').waitFor();
  await app.field('Name').fill('Juno');
  await app.press('Start');
  for (const [action, section] of Object.entries({ Bark: 'Bark', Scan: 'Body scanner', Walk: 'Walks' })) {
    await app.open('Home');
    await app.press(action);
    await expect(app.role('tab', section)).toHaveAttribute('aria-selected', 'true');
  }
  await expect(app.button('Juno, switch dog')).toBeVisible();
});
