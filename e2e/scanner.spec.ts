import { choosePhoto } from '../dev/driver/photos';
import { sampleObservation } from '../dev/model/answers/observation';
import { outsideCases, outsideFile } from '../dev/outside-data';
import { answerGuided, saveGuidedScan, scanPhoto } from './support/scans';
import { expect, test } from './support/test';

const ANY_MOOD = /^(Happy|Anxious|Curious|Alert)$/;

test.use({ permissions: ['camera'] });

test('a fresh install leads to Home with no mood at level 1', { tag: '@check-01' }, async ({ app, page }) => {
  await page.goto('/translate');
  await app.press('Get started');
  await expect(app.text(/^AI analysis does not replace a veterinarian/)).toBeVisible();
  await app.press('Accept and continue');
  await app.press('Start');
  await expect(app.text('Enter your dog’s name.')).toBeVisible();
  await app.field('Name').fill(' Pip ');
  await app.press('Start');
  await expect(app.text('No mood yet – try a scan')).toBeVisible();
  await page.reload();
  await expect(app.text('Bond level 1')).toBeVisible();
});

test(
  'the fourth scan opens the Paywall, and midnight brings three more',
  { tag: '@check-02' },
  async ({ app, model, page }) => {
    await page.clock.install({ time: new Date('2027-03-10T23:00:00Z') });
    await app.onboard({ breed: model.mark });
    for (const left of [2, 1, 0]) {
      await scanPhoto(app);
      await app.press('Save to diary');
      await expect(app.text(`${left} of 3 scans left`)).toBeVisible();
    }
    await app.press('Take photo');
    await expect(page).toHaveURL(/paywall/);
    expect(await model.requests()).toHaveLength(3);
    await app.press('Back');
    await app.open('Log');
    await expect(app.button(/^Body scan/)).toHaveCount(3);

    await app.open('Translate');
    await page.clock.fastForward('01:00:00');
    await expect(app.text('3 of 3 scans left')).toBeVisible();
  },
);

test('a camera photo is read, and a double tap saves it once', { tag: '@check-03' }, async ({ app }) => {
  await app.onboard();
  await app.open('Translate', 'Home', 'Translate');
  await app.press('Use the front camera');
  await app.press('Zoom in');
  await app.press('Take photo');
  await expect(app.role('heading', ANY_MOOD)).toBeVisible();
  await expect(app.text('Demo answer')).toBeVisible();
  await app.button('Save to diary').evaluate((button) => [button.click(), button.click()]);
  await app.open('Log');
  await expect(app.button(/^Body scan/)).toHaveCount(1);
  await app.open('Home');
  await expect(app.text('10 / 50 XP')).toBeVisible();
});

const realDogs = outsideCases('body').filter(({ id }) => outsideFile(`photos/dogs/${id}.jpg`));
for (let first = 0; first < 8; first += 3) {
  test(`real photos from the library, from number ${first + 1}`, { tag: '@check-03' }, async ({ app }) => {
    test.skip(realDogs.length === 0, 'The outside photos are absent.');
    await app.onboard();
    let saved = 0;
    for (const { id, input } of realDogs.slice(first, first + 3)) {
      await choosePhoto(app, outsideFile(`photos/dogs/${id}.jpg`));
      const readable = input.subject === 'one_dog';
      await expect(readable ? app.role('heading', ANY_MOOD) : app.text('More than one dog')).toBeVisible();
      await app.press(readable ? 'Save to diary' : 'Scan again');
      saved += Number(readable);
      await expect(app.text(`${3 - saved} of 3 scans left`)).toBeVisible();
    }
    await app.open('Home');
    await expect(app.text(`${10 * saved} / 50 XP`)).toBeVisible();
  });
}

test('every failure keeps the photo, offers Retry and costs nothing', async ({
  app,
  model,
  page,
  context,
}) => {
  await page.clock.install();
  await app.onboard({ breed: model.mark });
  await model.script([
    { status: 500 },
    { status: 429 },
    { content: '{"mood":"happy"}' },
    { delayMs: 25_000 },
  ]);
  await context.setOffline(true);
  await scanPhoto(app);
  for (const message of [
    'You are offline',
    'The AI did not answer',
    'The AI is busy',
    'The answer could not be used',
  ]) {
    await expect(app.text(message)).toBeVisible();
    await expect(app.role('img', 'The photo being read')).toBeVisible();
    await context.setOffline(false);
    await app.press('Retry');
  }
  await expect.poll(() => model.requests()).toHaveLength(4);
  await page.clock.fastForward(30_000);
  await expect(app.text('That took too long')).toBeVisible();
  await app.press('Retry');
  await app.press('Save to diary');
  await expect(app.text('2 of 3 scans left')).toBeVisible();
});

test('cancelling, poor photos and unclear readings are free until saved', async ({ app, model }) => {
  const happy = sampleObservation('happy');
  const unclear = { content: { ...happy, impression: { mood: 'happy', confidence: 2 } } };
  const retakes = {
    'No dog found': { subject: 'no_dog' },
    'Fast asleep': { ...happy, state: 'asleep' },
    'Too dark to read': { ...happy, photo: 'dark' },
  };
  await app.onboard({ breed: model.mark });
  await model.script([
    { delayMs: 20_000 },
    ...Object.values(retakes).map((content) => ({ content })),
    unclear,
    unclear,
  ]);
  await scanPhoto(app);
  await expect.poll(() => model.requests()).toHaveLength(1);
  await app.press('Cancel');
  for (const advice of Object.keys(retakes)) {
    await scanPhoto(app);
    await expect(app.text(advice)).toBeVisible();
    await expect(app.button('Save to diary')).toBeHidden();
    await app.press('Scan again');
  }
  await scanPhoto(app);
  await expect(app.text('Unclear – try again')).toBeVisible();
  await app.press('Scan again');
  await app.press('Discard');
  await expect(app.text('3 of 3 scans left')).toBeVisible();

  await scanPhoto(app);
  await app.press('Save to diary');
  await expect(app.text('2 of 3 scans left')).toBeVisible();
  await app.open('Home');
  await expect(app.text('10 / 50 XP')).toBeVisible();
  await expect(app.text('No mood yet – try a scan')).toBeVisible();
});

test('a correction changes the reading offline, and the saved scan keeps it', async ({
  app,
  model,
  context,
}) => {
  await app.onboard({ breed: model.mark });
  await saveGuidedScan(app);
  await model.script([{ content: sampleObservation('happy') }]);
  await scanPhoto(app);
  await expect(app.role('heading', 'Happy')).toBeVisible();

  await context.setOffline(true);
  for (const [part, value] of [
    ['Mouth', 'Teeth bared'],
    ['Posture', 'Crouched'],
    ['Eyes', 'Whale eye'],
  ]) {
    await app.press(new RegExp(`^${part}`));
    await app.choose(value);
    await expect(app.text('Give space')).toBeVisible();
  }
  await app.choose('Child');
  await app.press('Back');
  await app.press('Keep it');
  await app.press('Save to diary');

  await app.open('Log');
  await app.press(/^Body scan.*Anxious/);
  await expect(app.role('heading', 'Anxious')).toBeVisible();
  await expect(app.text('Give space')).toBeVisible();
  await expect(app.text('Corrected by you')).toHaveCount(3);
  await expect(app.text(/move the child away/)).toBeVisible();
  await expect(app.text('A change from the reading before it.')).toBeVisible();
});

test('with AI off nothing is sent, and a guided reading stands in', async ({ app, model }) => {
  await app.onboard({ breed: model.mark, ai: false });
  await scanPhoto(app);
  await expect(app.text('AI is turned off')).toBeVisible();
  await app.press('Guided reading');
  await expect(app.role('img', 'The photo being read')).toBeVisible();
  await answerGuided(app, ['Flat', null, 'Crouched', 'Worried', null], 'A swollen belly');
  await expect(app.role('heading', 'Anxious')).toBeVisible();
  await expect(app.text('See a vet now')).toBeVisible();
  await expect(app.text(/\bAI\b/)).toBeHidden();
  expect(await model.requests()).toEqual([]);
});

test('the profile’s shapes go with the breed, and the name stays on the phone', async ({ app, model }) => {
  await app.onboard({ name: 'Marmaduke', breed: model.mark });
  await app.press('Edit Marmaduke');
  await app.choose('Curled');
  await app.press('Save');
  await model.script([{ content: sampleObservation('happy', { tail: 'high' }) }]);
  await scanPhoto(app);
  await expect(app.text('Set aside for this dog’s build')).toBeVisible();
  const [{ messages }] = await model.requests();
  expect(messages[1].content[0].text).toContain('"tailShape":"curled"');
  expect(JSON.stringify(messages)).not.toContain('Marmaduke');
});
