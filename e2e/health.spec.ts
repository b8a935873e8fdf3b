import { logHealth, logWater, setDay } from './support/health';
import { saveGuidedScan } from './support/scans';
import { expect, test } from './support/test';

test('6,000 ml is refused, and 500 ml shows on today’s bar', { tag: '@check-08' }, async ({ app, page }) => {
  await setDay(app, 11);
  await app.onboard();
  await app.open('Log', 'Health');
  await expect(app.text('Log your first entry')).toHaveCount(3);
  await app.press('Water');
  await app.field('Water (ml)').fill('6,000');
  await app.press('Save');
  await expect(app.text('Enter between 1 and 5,000 ml.')).toBeVisible();

  await app.field('Water (ml)').fill('500');
  await app.press('Save');
  const chart = app.role('img', /^Water per day: Friday 0 ml, .*Wednesday 0 ml, Today 500 ml$/);
  await expect(chart).toContainText('500');
  const heights = await chart.locator('rect').evaluateAll((bars) => bars.map((bar) => bar.getBBox().height));
  expect(heights.map((height) => height > 100)).toEqual([...Array(6).fill(false), true]);
  await page.reload();
  await expect(chart).toBeVisible();
});

test('an entry is repeated in two taps, backdated, and deleted from the history', async ({ app }) => {
  await setDay(app, 11);
  await app.onboard();
  await logWater(app, '1,500');
  await logHealth(app, 'Water');
  await expect(app.role('img', /Today 3000 ml$/)).toBeVisible();

  await app.press(/^1500 ml/);
  await app.field('Date').fill('2027-03-12');
  await app.press('Save');
  await expect(app.text('Choose today or an earlier date.')).toBeVisible();
  await app.field('Date').fill('2027-03-10');
  await app.press('Save');
  await expect(app.role('img', /Wednesday 1500 ml, Today 1500 ml$/)).toBeVisible();

  await app.press('All entries');
  await app.choose('Water');
  await app.press(/Yesterday/);
  await app.press('Delete');
  await app.role('dialog', 'Delete this entry?').getByRole('button', { name: 'Delete' }).click();
  await app.press('Back');
  await expect(app.role('img', /Wednesday 0 ml, Today 1500 ml$/)).toBeVisible();
});

test('an insight sends only counts and dates, and only success starts the wait', async ({
  app,
  page,
  model,
}) => {
  // No other journey is set in this week, so its date claims the model's requests.
  const today = '2027-03-25';
  await setDay(app, 25);
  await app.onboard({ breed: 'Border collie' });
  await logWater(app, '640');
  await logHealth(app, 'Medication', {
    Medicine: 'Apoquel',
    Dose: '16 mg',
    'Note (optional)': 'At Elm Road',
  });
  await saveGuidedScan(app);
  await saveGuidedScan(app);
  await app.open('Log', 'Insights');
  await expect(app.text('Not enough data')).toBeVisible();
  await expect(app.button('Generate')).toBeDisabled();

  await saveGuidedScan(app);
  await app.open('Log', 'Insights');
  const wording = { summary: 'A cheerful day.', suggestions: ['Keep it up.'] };
  await model.script([{ status: 500 }, { content: wording }], today);
  await app.press('Generate');
  await expect(app.text('The AI did not answer')).toBeVisible();
  const sent = page.waitForRequest(
    (request) => /\/insight$/.test(request.url()) && request.method() === 'POST',
  );
  await app.press('Retry');

  const unknown = {
    moods: null,
    walks: null,
    walkMinutes: null,
    meals: null,
    waterMl: null,
    medications: null,
    vaccines: null,
  };
  const moods = { happy: 3, anxious: 0, curious: 0, alert: 0, tired: 0 };
  expect((await sent).postDataJSON()).toEqual({
    days: [
      ...[19, 20, 21, 22, 23, 24].map((day) => ({ ...unknown, date: `2027-03-${day}`, diaryEntries: 0 })),
      { ...unknown, date: today, diaryEntries: 3, moods, waterMl: 640, medications: 1 },
    ],
  });

  await expect(app.text(/^The week is too thin to show a pattern/)).toBeVisible();
  await expect(app.text('Available on Thursday 1 April')).toBeVisible();
  await expect(app.button('Generate')).toBeDisabled();
  await app.open('Home');
  await app.press(/^Weekly insight A cheerful day/);
  await expect(page).toHaveURL(/log\?section=insights/);
});
