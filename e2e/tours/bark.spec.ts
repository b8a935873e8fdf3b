import { putAtMicrophone, recordBark, recordedFor, withMicrophone } from '../support/barks';
import { test } from '../support/test';
import { LONG_NAME, tour } from '../support/tour';

test.use(withMicrophone);

tour('bark', async ({ app, page, context, stop }) => {
  putAtMicrophone();
  await app.onboard();
  await app.open('Translate', 'Bark');
  await app.button('Allow microphone').waitFor();
  await stop('unasked');
  await context.grantPermissions([]);
  await app.press('Allow microphone');
  await app.text('The microphone is not allowed').waitFor();
  await stop('refused');
  await context.grantPermissions(['microphone']);
  await app.press('Settings');
  await app.press('Retry');
  await app.choose('Visitor');
  await stop('ready');
  await app.press('Hold to record');
  await app.text('Too short').waitFor();
  await stop('short');

  const held = new Promise((resolve) => page.route(/analyze-bark/, resolve, { times: 1 }));
  await app.press('Start recording');
  await recordedFor(app, 1.2);
  await stop('listening');
  await app.press('Stop recording');
  const request = await held;
  await stop('analysing');
  await context.setOffline(true);
  await request.abort();
  await app.text('You are offline').waitFor();
  await stop('offline');
  await context.setOffline(false);
  await app.press('Read without AI');
  await app.text('From rules, without AI').waitFor();
  await stop('result');
  await app.press('Save to diary');
  await app.open('Log');
  await app.press(/^Bark.*Alert/);
  await app.text('Compared with before').scrollIntoViewIfNeeded();
  await stop('saved');
});

tour('bark-doubt', async ({ app, context, stop }) => {
  await context.grantPermissions(['microphone']);
  await app.onboard({ name: LONG_NAME });
  await app.open('Translate', 'Bark');
  await stop('ready');
  await recordBark(app, { noise: 1 });
  await app.text('Unclear – try again').waitFor();
  await stop('no-voice');
  await app.press('Scan again');
  for (const [state, sound, sign] of [
    ['unclear', { pitchHz: 800, gapMs: 400, noise: 0.67 }, /^Closest match/],
    ['attention', { pitchHz: 600, gapMs: 700, noise: 0.5 }, 'Wants attention'],
    ['growl', { pitchHz: 130, lengthMs: 900, noise: 0.6 }, 'This may be a growl'],
  ]) {
    await recordBark(app, sound);
    await app.text(sign).waitFor();
    await stop(state);
    await app.press('Scan again');
    await app.press('Discard');
  }
});
