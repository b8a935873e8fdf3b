import { readFile } from 'node:fs/promises';
import { demoMonth } from '../../dev/demo/month';

export async function openSettings(app) {
  await app.open('Home');
  await app.press('Settings');
}

/** From Settings. `file` is the file's text, or `{ path }`. */
export async function chooseExport(app, file) {
  await app.chooseFile(
    /^Import from a file/,
    file.path ?? { name: 'pawlance.json', mimeType: 'application/json', buffer: Buffer.from(file) },
  );
}

export async function importExport(app, text) {
  await chooseExport(app, text);
  await app.press('Import');
  await app.button('Import').waitFor({ state: 'detached' });
}

/** From Settings. */
export async function downloadExport(app) {
  const download = app.page.waitForEvent('download');
  await app.press(/^Export all data/);
  return readFile(await (await download).path(), 'utf8');
}

/** The demo month by the page's own clock and time zone. */
export async function monthFor(app) {
  const [now, zone] = await app.page.evaluate(() => [
    Date.now(),
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  ]);
  const ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  process.env.TZ = zone;
  const month = demoMonth(now);
  process.env.TZ = ownZone;
  return month;
}

/** From any tab of an onboarded app: imports Pip's and Juno's month, and ends on Home with Pip active. */
export async function loadDemoMonth(app) {
  const month = await monthFor(app);
  await openSettings(app);
  await importExport(app, JSON.stringify(month));
  await app.press('Back');
  return month;
}
