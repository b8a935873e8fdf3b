import { logHealth, setDay } from '../support/health';
import { saveGuidedScan } from '../support/scans';
import { LONG_NAME, tour } from '../support/tour';

const ANXIOUS_ANSWERS = ['Flat', 'Tucked', 'Crouched', null, null];
const scrollTo = (locator) => locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));

tour('health', async ({ app, page, stop }) => {
  await setDay(app, 11);
  await app.onboard();
  await app.open('Log', 'Health');
  await app.text('None scheduled').waitFor();
  await stop('empty');
  await app.press('Vaccine');
  await app.press('Save');
  await stop('invalid');
  await app.press('Close');

  await setDay(app, -50);
  await logHealth(app, 'Weight', { 'Weight (kg)': '11,2' });
  for (const [Vaccine, due] of Object.entries({
    Rabies: '10-02',
    Leptospirosis: '03-17',
    'Kennel cough': '03-08',
  }))
    await logHealth(app, 'Vaccine', { Vaccine, 'Next due (optional)': `2027-${due}` });
  for (const [day, ml, kg] of [
    [3, '700'],
    [5, '720', '12.35'],
    [6, '1100'],
    [9, '900', '12.3'],
    [11, '500', '12.6'],
  ]) {
    await setDay(app, day, 8);
    await logHealth(app, 'Water', { 'Water (ml)': ml });
    if (kg) await logHealth(app, 'Weight', { 'Weight (kg)': kg });
  }
  await logHealth(app, 'Meal', { Food: 'Salmon and sweet potato kibble', 'Grams (optional)': '150' });
  await logHealth(app, 'Medication', { Medicine: 'Ear drops', Dose: '3 drops' });
  await logHealth(app, 'Medication', {
    Medicine: 'Wormer',
    Dose: '1 tablet',
    'Note (optional)': 'With food',
  });
  await setDay(app, 11);
  await page.reload();
  await app.text('1 overdue').waitFor();
  await stop('charts');
  await scrollTo(app.role('radio', '90 days'));
  await stop('weight');
  await app.choose('90 days');
  await scrollTo(app.text('Latest entries'));
  await stop('latest');

  await app.press('Medication');
  await app.text(/^Last given \d hours ago/).waitFor();
  await stop('medication');
  await app.press('Close');
  await app.press('All entries');
  await app.button(/^700 ml/).waitFor();
  await stop('history');
  await app.press(/^Salmon/);
  await stop('edit');
});

tour('insights', async ({ app, page, context, stop }) => {
  await setDay(app, 8);
  await app.onboard({ name: LONG_NAME });
  await page.goto('/health-history');
  await app.text('Nothing logged yet').waitFor();
  await stop('no-history');
  await app.press('Back');
  await app.open('Log', 'Insights');
  await app.text('Not enough data').waitFor();
  await stop('empty');

  for (const day of [8, 9, 10, 11]) {
    await setDay(app, day);
    if (day < 10) {
      await app.open('Log', 'Health');
      await logHealth(app, 'Medication', { Medicine: 'Ear drops', Dose: '3 drops' });
    }
    await saveGuidedScan(app, day < 10 ? ANXIOUS_ANSWERS : undefined);
    await app.open('Log', 'Insights');
  }
  await page.reload();
  await app.text('Ready to generate').waitFor();
  await stop('ready');

  const held = new Promise((resolve) => page.route(/\/insight$/, resolve, { times: 1 }));
  await app.choose('30 days');
  await app.press('Generate');
  const request = await held;
  await stop('generating');
  await context.setOffline(true);
  await request.abort();
  await app.text('You are offline').waitFor();
  await stop('offline');
  await context.setOffline(false);
  await app.press('Retry');
  await scrollTo(app.text('AI analysis does not replace a veterinarian.'));
  await stop('card');
  await app.open('Home');
  await scrollTo(app.button(/^Weekly insight Anxious on 2 of 2 medication days/));
  await stop('teaser');
});
