import { LONG_NAME, tour } from '../support/tour';

tour('train', async ({ app, stop }) => {
  await app.onboard({ name: LONG_NAME });
  await app.open('Train');
  await app.button('Play the whistle').waitFor();
  await stop('whistle');
  await app.press('Play the whistle');
  await stop('whistle-playing');
  const slider = app.role('slider', 'Frequency');
  await slider.click({ position: { x: (await slider.boundingBox()).width - 2, y: 22 } });
  await app.text('Too high to play').waitFor();
  await stop('whistle-too-high');

  await app.open('Calming');
  await app.text('Warm noise').waitFor();
  await stop('calming');
  await app.press(/^Slow piano/);
  await app.choose('30 min');
  await app.text('Deep sleep').scrollIntoViewIfNeeded();
  await stop('calming-playing');

  await app.open('Clicker');
  await app.text('No sessions yet').waitFor();
  await stop('clicker-empty');
  for (const cue of ['Go to your bed and settle down quietly', '', 'Sit']) {
    await app.button('Click').click({ clickCount: 4 });
    await app.text('4 clicks').first().waitFor();
    await app.field('Cue word').fill(cue);
    await app.press('End session');
    await app.text('0 clicks').waitFor();
  }
  await app.button('Click').click({ clickCount: 7 });
  await app.field('Cue word').fill('Stay');
  await stop('clicker');
  await app.field('Cue word').fill('Stay '.repeat(9));
  await app
    .button(/^Delete the session/)
    .last()
    .scrollIntoViewIfNeeded();
  await stop('clicker-sessions');
});
