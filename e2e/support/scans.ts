import { choosePhoto, dogPhoto } from '../../dev/driver/photos';

export const scanPhoto = async (app) => choosePhoto(app, await dogPhoto());

export const HAPPY_ANSWERS = ['Relaxed', 'Loose', 'Loose', 'Soft', 'Open'];

/** Answers for ears, tail, posture, eyes and mouth; null is "Can’t see". */
export async function answerGuided(app, answers = HAPPY_ANSWERS, concern = 'None of these') {
  for (const [index, answer] of answers.entries()) {
    await app.text(`${index + 1} of 6`).waitFor();
    await (answer ? app.choose(answer) : app.press('Can’t see'));
  }
  await app.press(concern);
}

export async function saveGuidedScan(app, answers) {
  await app.open('Translate', 'Body scanner');
  await app.press('Guided reading');
  await answerGuided(app, answers);
  await app.press('Save to diary');
}
