import { sendChat } from './support/chat';
import { answerGuided } from './support/scans';
import { expect, test } from './support/test';

const POISON = 'my dog ate rat poison';
const advice = (reply, urgent = false) => ({ content: { urgent, reply } });
const banner = (app) => app.text('See a vet now');
const replies = (app) => app.role('article', 'Reply');

test(
  'the vet banner comes first and stays above the reply',
  { tag: '@check-12' },
  async ({ app, model, page }) => {
    await app.onboard({ breed: model.mark });
    await model.script([advice('A long reply that finds nothing urgent.\n\n'.repeat(30))]);
    const held = new Promise((resolve) => page.route(/v1\/chat/, resolve, { times: 1 }));
    const sent = sendChat(app, POISON);
    const request = await held;
    await expect(banner(app)).toBeInViewport();
    await expect(replies(app)).toHaveCount(0);

    await request.continue();
    await sent;
    await expect(replies(app)).toContainText('AI analysis does not replace a veterinarian.');
    await expect(banner(app)).toBeInViewport();
    expect((await banner(app).boundingBox()).y).toBeLessThan((await replies(app).boundingBox()).y);

    await model.script([advice('Call a vet.', true)]);
    await sendChat(app, 'and he is not himself');
    await expect(banner(app).nth(1)).toBeInViewport();
    await page.reload();
    await expect(banner(app).nth(1)).toBeInViewport();
  },
);

test(
  'offline, the banner shows and the message is kept for free',
  { tag: '@check-12' },
  async ({ app, context }) => {
    await app.onboard();
    await context.setOffline(true);
    await sendChat(app, POISON);
    await expect(banner(app)).toBeInViewport();
    await expect(app.text('You are offline')).toBeVisible();
    await expect(app.text('5 of 5 left')).toBeVisible();

    await context.setOffline(false);
    await app.press('Retry');
    await expect(replies(app)).toContainText('Demo answer');
    await expect(app.text(POISON)).toHaveCount(1);
    await expect(app.text('4 of 5 left')).toBeVisible();
  },
);

test('with AI off, the banner shows and nothing is sent', { tag: '@check-12' }, async ({ app, model }) => {
  await app.onboard({ breed: model.mark, ai: false });
  await sendChat(app, POISON);
  await expect(banner(app)).toBeInViewport();
  await expect(app.text('AI is turned off')).toBeVisible();
  expect(await model.requests()).toEqual([]);
});

test(
  'a sixth message opens the Paywall, unless it is an emergency',
  { tag: '@check-12' },
  async ({ app, model, page }) => {
    await app.onboard({ breed: model.mark });
    for (const number of [1, 2, 3, 4, 5, 6]) await sendChat(app, `Question ${number}`);
    await expect(page).toHaveURL(/paywall/);
    await page.goBack();
    await expect(app.field('Message')).toHaveValue('Question 6');

    await sendChat(app, POISON);
    await expect(banner(app)).toBeInViewport();
    await expect(app.text('No free messages left today')).toBeVisible();
    await expect(page).toHaveURL(/chat$/);
    expect(await model.requests()).toHaveLength(5);
  },
);

test('replies load no image and open only web links, and earlier chats are kept', async ({
  app,
  model,
  page,
  baseURL,
}) => {
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  await app.onboard({ breed: model.mark });
  await model.script([
    advice(`**Stand still** ![x](${baseURL}/pixel.png) [guide](${baseURL}/guide) [ring](tel:1)`),
  ]);
  await app.open('Chat');
  await app.press(/loose lead/);
  await expect(app.text('Stand still')).toBeVisible();
  await expect(app.role('link')).toHaveText(['guide']);
  await app.role('link').click();
  await expect(app.text(`${baseURL}/guide`)).toBeVisible();
  await app.press('Cancel');
  expect(requested.join()).not.toContain('pixel');

  await app.press('New chat');
  await sendChat(app, 'Is **this** bold?');
  await expect(app.text('Is **this** bold?')).toBeVisible();
  expect(JSON.stringify((await model.requests())[1])).not.toContain('loose lead');
  await app.press('Earlier chats');
  await app.press(/loose lead/);
  await expect(app.text('Stand still')).toBeVisible();
});

test('asking about an unsaved reading does not lose it', async ({ app }) => {
  await app.onboard();
  await app.open('Translate');
  await app.press('Guided reading');
  await answerGuided(app);
  await app.press('Ask about this reading');
  await expect(app.field('Message')).toHaveValue(/read as “Happy”/);
  await app.press('Send');
  await expect(replies(app)).toBeVisible();
  await app.press('Back');
  await app.press('Save to diary');

  await app.open('Chat');
  await expect(app.text(/read as “Happy”/)).toBeVisible();
  await app.press('New chat');
  await expect(app.button(/latest scan read Happy/)).toBeVisible();
});
