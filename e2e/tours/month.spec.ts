import { loadDemoMonth } from '../support/records';
import { expect } from '../support/test';
import { tour } from '../support/tour';

const SECTIONS = {
  Translate: ['Body scanner', 'Bark'],
  Train: ['Whistle', 'Clicker', 'Calming'],
  Log: ['Insights', 'Health', 'Walks', 'Diary'],
};

tour('month', async ({ app, page, stop }) => {
  async function settled(name) {
    await expect(page.getByLabel('Loading', { exact: true })).toHaveCount(0);
    await expect(app.text('This did not load')).toHaveCount(0);
    await stop(name.toLowerCase().replace(' ', '-'));
  }

  await app.onboard({ name: 'Bo' });
  await loadDemoMonth(app);
  await app.text('Records imported').waitFor({ state: 'detached' });
  await settled('home');
  for (const [tab, sections] of Object.entries(SECTIONS)) {
    await app.open(tab);
    for (const section of sections) {
      await app.open(section);
      await settled(section);
    }
  }
  for (const kind of ['Body scan', 'Bark', 'Walk']) {
    await app
      .button(new RegExp(`^${kind}`))
      .first()
      .click();
    await app.button('Back').waitFor();
    await settled(`saved-${kind}`);
    await app.press('Back');
  }
  await app.open('Chat');
  await app.text(/^No, let him stay/).waitFor();
  await settled('chat');
  await app.open('Home');
  await app.press(/^Newest/);
  await app.button('Back').waitFor();
  await settled('achievements');
});
