import { test as base, expect } from '@playwright/test';
import { App } from '../../dev/driver/app';
import { fakeCamera } from '../../dev/driver/photos';
import { chromiumOptions } from '../../dev/launcher/chromium';

export { expect };

/** { appUrl, modelUrl, backend: { url, key, databaseUrl } }, from `npm run e2e`. */
export const stack = JSON.parse(process.env.TEST_STACK ?? '{}');

export const test = base.extend({
  baseURL: stack.appUrl,
  launchOptions: [
    async ({ playwright: _ }, provide) => provide(chromiumOptions(await fakeCamera())),
    { scope: 'worker' },
  ],

  /** Any journey fails on a console warning, an uncaught error or a request to a host that is not ours. */
  async app({ page, baseURL }, provide) {
    const faults = [];
    const ours = [baseURL, stack.backend.url, 'data:', 'blob:'];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on(
      'request',
      (request) => ours.some((start) => request.url().startsWith(start)) || faults.push(request.url()),
    );
    page.on('console', (message) => {
      // The browser itself reports each request that a journey makes fail.
      if (
        ['warning', 'error'].includes(message.type()) &&
        !message.text().startsWith('Failed to load resource')
      )
        faults.push(message.text());
    });
    await provide(new App(page));
    expect(faults).toEqual([]);
  },

  /** The stand-in model. Put `model.mark` in a request, for example as the breed, to claim it for this test. */
  async model({ request }, provide) {
    const mark = `Collie mix ${Math.random().toString(36).slice(2, 7)}`;
    const ask = async (path, data) => (await request.post(`${stack.modelUrl}/${path}`, { data })).json();
    await provide({
      mark,
      script: (behaviours, match = mark) => ask('script', { match, behaviours }),
      requests: (match = mark) => ask('requests', { match }),
    });
  },
});
