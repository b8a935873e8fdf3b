/** From Log › Diary. */
export async function addNote(app, text, mood) {
  await app.press('Add a note');
  await app.field('Note').fill(text);
  if (mood) await app.choose(mood);
  await app.press('Save');
  await app.button('Save').waitFor({ state: 'hidden' });
}

/** From Home. The new dog becomes the active one. */
export async function addDog(app, name) {
  await app.press('Add dog');
  await app.field('Name').fill(name);
  await app.press('Save');
  await app.button(`Edit ${name}`).waitFor();
}
