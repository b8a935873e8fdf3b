import { App } from '../../dev/driver/app';
import { chooseExport, monthFor, openSettings } from '../support/records';
import { LONG_NAME, tour } from '../support/tour';

tour('settings', async ({ app, page, context, stop }) => {
  await app.onboard();
  await openSettings(app);
  await app.text('Units').waitFor();
  await stop('top');
  await app.press('What leaves this phone');
  await app.text('Kept on this phone').waitFor();
  await stop('privacy');
  await app.press('Back');

  const month = JSON.stringify(await monthFor(app)).replace('"name":"Juno"', `"name":"${LONG_NAME}"`);
  await chooseExport(app, month.replace('"grams":130', '"grams":0'));
  await app.text('That export has a damaged record').waitFor();
  await app.text(/^Pawlance \d/).scrollIntoViewIfNeeded();
  await stop('refused');
  await chooseExport(app, month);
  await app.button('Import').waitFor();
  await stop('preview');
  await app.press('Close');
  await app.press('Delete all data');
  await stop('delete');

  await page.goto('about:blank');
  const other = new App(await context.newPage());
  await other.page.goto('/');
  await other.role('tab', 'Home').waitFor();
  await page.goto('/');
  await app.text('Open in another tab').waitFor();
  await stop('other-tab');
});
