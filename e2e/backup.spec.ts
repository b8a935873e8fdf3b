import { truncateSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { App } from '../dev/driver/app';
import { chooseExport, downloadExport, importExport, monthFor, openSettings } from './support/records';
import { saveGuidedScan } from './support/scans';
import { expect, test } from './support/test';

const exported = async (app) => JSON.parse(await downloadExport(app));

test(
  'export, delete all and import give back the same records',
  { tag: '@restore' },
  async ({ app, page }) => {
    await app.onboard({ name: 'Zoë' });
    await saveGuidedScan(app);
    await openSettings(app);
    const month = await monthFor(app);
    const photo = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'tan' } })
      .jpeg()
      .toBuffer();
    month.records.dogs[0].photoUri = `data:image/jpeg;base64,${photo.toString('base64')}`;
    await importExport(app, JSON.stringify(month));
    await app.field('Reminder time').fill('07:30');
    await app.choose('mi');
    await expect(app.role('radio', 'mi')).toBeChecked();
    const text = await downloadExport(app);
    const before = JSON.parse(text);
    for (const [table, rows] of Object.entries(month.records))
      expect(before.records[table].length, table).toBeGreaterThanOrEqual(rows.length);

    await app.press('Delete all data');
    await app.press('Delete everything');
    await app.text('All data deleted').waitFor();
    await app.button('Get started').waitFor();
    expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);

    await app.accept({ ai: false });
    // As Notepad saves it.
    await importExport(app, `\uFEFF${text.replaceAll('\n', '\r\n')}`);
    await openSettings(app);
    await expect(app.field('Reminder time')).toHaveValue('07:30');
    await chooseExport(app, text);
    await app.text('0 new of 3').first().waitFor();
    await app.press('Import');
    await app.text('Everything in that file is already here').waitFor();

    await page.reload();
    const after = await exported(app);
    expect(after.records).toEqual(before.records);
    expect(after.settings).toEqual(before.settings);
    await expect(app.role('switch', /^Use AI/)).not.toBeChecked();
    await app.press('Back');
    await expect(page.locator(`img[src="${month.records.dogs[0].photoUri}"]`).first()).toBeAttached();
  },
);

test('a broken, newer or oversized file is refused with its cause, and changes nothing', async ({
  app,
}, info) => {
  await app.onboard();
  await openSettings(app);
  const before = await exported(app);
  const month = JSON.stringify(await monthFor(app));
  const huge = { path: info.outputPath('huge.json') };
  writeFileSync(huge.path, month);
  truncateSync(huge.path, 200_000_001);

  for (const [file, message] of [
    ['name,breed', 'That is not a Pawlance export'],
    [month.slice(0, 5000), 'That export is cut short or broken'],
    [month.replace('"version":1', '"version":2'), 'That export is from a newer release'],
    [month.replace('"photoUri":null', '"photoUri":"/favicon.ico"'), 'records.dogs[0].photoUri'],
    [huge, 'That file is too large'],
  ]) {
    await chooseExport(app, file);
    await expect(app.text(message)).toBeVisible();
  }
  await chooseExport(app, month);
  await app.press('Close');
  await app.press('Delete all data');
  await app.press('Cancel');
  expect((await exported(app)).records).toEqual(before.records);
});

test('an address in an imported reply is never fetched', async ({ app, page, baseURL }) => {
  const fetched = [];
  page.on('request', (request) => request.url().includes('beacon') && fetched.push(request.url()));
  await app.onboard();
  const month = await monthFor(app);
  for (const message of month.records.chat_messages)
    message.content = `![photo](${baseURL}/beacon.png) <img src="${baseURL}/beacon.gif">\n\nThe end`;
  await openSettings(app);
  await importExport(app, JSON.stringify(month));
  await app.press('Back');
  await app.open('Chat');
  await expect(app.text('The end')).toBeVisible();
  expect(fetched).toEqual([]);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('units start from the locale, and settings outlast a restart', async ({ app, page }) => {
    await app.onboard();
    await openSettings(app);
    await expect(app.role('radio', 'lb')).toBeChecked();
    await app.choose('kg');
    await app.role('switch', /^Use AI/).click();
    await expect(app.role('switch', /^Use AI/)).not.toBeChecked();
    await page.reload();
    for (const unit of ['mi', 'kg']) await expect(app.role('radio', unit)).toBeChecked();
    await app.press('What leaves this phone');
    await expect(app.text('Not sent while AI is off')).toBeVisible();
  });
});

test('a second tab is told so, harms nothing, and takes over when the first closes', async ({
  app,
  page,
  context,
}) => {
  const first = new App(await context.newPage());
  await first.onboard();
  await page.goto('/settings');
  await app.text('Open in another tab').waitFor();
  await app.press('Retry');
  await saveGuidedScan(first);
  await first.text('2 of 3 scans left').waitFor();
  await expect(app.text('Open in another tab')).toBeVisible();

  await first.page.close();
  // The browser takes a moment to release a closed tab's files.
  await expect(async () => {
    if (await app.button('Retry').isVisible()) await app.button('Retry').click({ timeout: 1000 });
    await app.text('Export all data').waitFor({ timeout: 1000 });
  }).toPass();
  expect((await exported(app)).records).toMatchObject({
    dogs: [{ name: 'Pip', xp: 10 }],
    scans: [{ kind: 'body' }],
  });
});
