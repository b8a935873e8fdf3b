import { sampleObservation } from '../../dev/model/answers/observation';
import { HAPPY_ANSWERS, scanPhoto } from '../support/scans';
import { LONG_NAME, tour } from '../support/tour';

tour('onboarding', async ({ app, page, stop }) => {
  await page.goto('/');
  await app.button('Get started').waitFor();
  await stop('greeting');
  await app.press('Get started');
  await stop('consent');
  await app.press('Accept and continue');
  await app.press('Start');
  await stop('dog-invalid');
});

tour('scanner', async ({ app, model, page, context, stop }) => {
  await app.onboard({ breed: model.mark });
  await app.open('Translate');
  await app.button('Allow camera').waitFor();
  await stop('unasked');
  await context.grantPermissions([]);
  await app.press('Allow camera');
  await app.text('The camera is not allowed').waitFor();
  await stop('refused');
  await context.grantPermissions(['camera']);
  await app.press('Settings');
  await app.press('Retry');
  await app.button('Take photo').click({ trial: true });
  await stop('camera');

  const anxious = sampleObservation('anxious', { eyes: 'not_visible', mouth: 'open_loose' });
  await model.script([{ content: anxious }]);
  const held = new Promise((resolve) => page.route(/analyze-body/, resolve, { times: 1 }));
  await app.press('Take photo');
  const request = await held;
  await stop('analysing');
  await context.setOffline(true);
  await request.abort();
  await app.button('Retry').waitFor();
  await stop('offline');
  await context.setOffline(false);
  await app.press('Retry');
  await app.button('Save to diary').waitFor();
  await stop('result');
  await app.button(/^Hackles/).scrollIntoViewIfNeeded();
  await stop('why');
  await app.press(/^Mouth/);
  await stop('correct');
  await app.press('Close');
  await app.press('Show the photo');
  await stop('photo');
  await app.press('Close');
  await app.press('Back');
  await stop('discard');
  await app.press('Keep it');
  await app.press('Save to diary');
  await app.open('Log');
  await app.press(/^Body scan/);
  await app.text('Compared with before').scrollIntoViewIfNeeded();
  await stop('saved');
});

tour('doubt', async ({ app, model, stop }) => {
  const happy = sampleObservation('happy', { tail: 'not_visible', posture: 'not_visible' });
  await app.onboard({ name: LONG_NAME, breed: model.mark });
  await model.script([
    { content: { ...happy, photo: 'too_far' } },
    { content: { ...happy, concern: 'hunched_back', impression: { mood: 'happy', confidence: 10 } } },
  ]);
  await scanPhoto(app);
  await app.text('Too far away').waitFor();
  await stop('retake');
  await app.press('Scan again');
  await scanPhoto(app);
  await app.text('Unclear – try again').waitFor();
  await stop('unclear');
});

tour('guided', async ({ app, page, stop }) => {
  await app.onboard();
  await app.open('Translate');
  await app.press('Field guide');
  for (const section of ['Moods', 'Cues', 'Misreadings']) {
    await app.open(section);
    await stop(`guide-${section.toLowerCase()}`);
  }
  await app.press('Back');
  await app.press('Guided reading');
  for (const [index, answer] of HAPPY_ANSWERS.entries()) {
    await app.text(`${index + 1} of 6`).waitFor();
    if (index === 0 || index === 2) await stop(`step-${index + 1}`);
    await app.choose(answer);
  }
  await stop('illness');
  await app.press('None of these');
  await stop('result');
  await app.press('Save to diary');
  await app.text('2 of 3 scans left').waitFor();
  await page.goto('/scan/deleted');
  await app.text('Nothing here').waitFor();
  await stop('missing');
});
