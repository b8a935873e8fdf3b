import type { FileChooser, Page } from '@playwright/test';

type Name = string | RegExp;

const IN_FRONT = ':not([aria-hidden=true] *, [inert] *)';

/** Uses the web app as an owner would, for journeys and benchmarks. It sees only the screen in front. */
export class App {
  constructor(readonly page: Page) {}

  role = (role: Parameters<Page['getByRole']>[0], name?: Name) =>
    this.page.getByRole(role, { name, exact: true }).and(this.page.locator(IN_FRONT));

  button = (name: Name) => this.role('button', name);

  text = (text: Name) =>
    this.page.getByText(text, { exact: true }).and(this.page.locator(`:visible${IN_FRONT}`));

  field = (label: string) =>
    this.page.getByLabel(label, { exact: true }).and(this.page.locator('input:visible, textarea:visible'));

  /** A sheet or a dialog comes last in the page, so its button wins over one behind it. */
  press = (name: Name) => this.button(name).last().click();

  choose = (name: Name) => this.role('radio', name).last().click();

  async chooseFile(button: Name, file: Parameters<FileChooser['setFiles']>[0]) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press(button);
    await (await chooser).setFiles(file);
  }

  /** Opens a tab, and then a section of it. */
  async open(...tabs: string[]) {
    for (const tab of tabs) await this.role('tab', tab).click();
  }

  async accept({ ai = true } = {}) {
    await this.page.goto('/');
    await this.press('Get started');
    await this.press(ai ? 'Accept and continue' : 'Accept with AI turned off');
  }

  async onboard({ name = 'Pip', breed = '', ai = true } = {}) {
    await this.accept({ ai });
    await this.field('Name').fill(name);
    await this.field('Breed').fill(breed);
    await this.press('Start');
    await this.role('tab', 'Home').waitFor();
  }
}
