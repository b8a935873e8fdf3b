/** Opens a quick-add form on Log › Health, fills it in by label and saves it. */
export async function logHealth(app, type, fields = {}) {
  await app.press(type);
  for (const [label, text] of Object.entries(fields)) await app.field(label).fill(text);
  await app.press('Save');
  await app.button('Save').waitFor({ state: 'hidden' });
}

/** Logs an amount of water, from any tab, and stays on Log › Health. */
export async function logWater(app, text) {
  await app.open('Log', 'Health');
  await logHealth(app, 'Water', { 'Water (ml)': text });
}

/** Sets the clock to this day of March 2027, in which the 11th is a Thursday. */
export const setDay = (app, day, hour = 12) => app.page.clock.setSystemTime(Date.UTC(2027, 2, day, hour));
