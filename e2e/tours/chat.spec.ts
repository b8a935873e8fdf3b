import { sendChat } from '../support/chat';
import { answerGuided } from '../support/scans';
import { LONG_NAME, tour } from '../support/tour';

const EVERY_FORM = `## Settling at night
Keep it *calm* and **predictable**.

- A last walk
  1. Let him sniff
- The cue \`bed\`

> Never scold a whine.

| Night | Bed |
| --- | --- |
| First | Beside yours |`;

tour('chat', async ({ app, model, page, context, stop }) => {
  await app.onboard({ breed: model.mark });
  await app.open('Chat');
  await app.button(/loose lead/).waitFor();
  await stop('new');

  const held = new Promise((resolve) => page.route(/v1\/chat/, resolve, { times: 1 }));
  await app.press(/loose lead/);
  const request = await held;
  await stop('writing');
  await request.continue();
  await app.text('4 of 5 left').waitFor();
  await stop('reply');

  await app.press('New chat');
  await context.setOffline(true);
  await sendChat(app, 'Pip ate rat poison in the shed');
  await stop('offline');
  await context.setOffline(false);
  await app.press('Retry');
  await app.text('3 of 5 left').waitFor();
  await stop('emergency');

  await model.script([{ content: { urgent: false, reply: EVERY_FORM } }]);
  await sendChat(app, 'How do I settle him at night?');
  await stop('markdown');
  await sendChat(app, 'And when he is alone?');
  await sendChat(app, 'Which treats are best?');
  await sendChat(app, 'His belly is swollen and he keeps retching');
  await stop('used');
  await app.press('Earlier chats');
  await app.button(/^Pip ate/).waitFor();
  await stop('earlier');
});

tour('ask', async ({ app, stop }) => {
  await app.onboard({ name: LONG_NAME, ai: false });
  await app.open('Chat');
  await app.field('Message').fill('He barks at the door. '.repeat(100));
  await stop('too-long');
  await app.press('Earlier chats');
  await app.text('No chats yet').waitFor();
  await stop('no-chats');
  await app.press('Close');

  await app.open('Translate');
  await app.press('Guided reading');
  await answerGuided(app);
  await app.press('Ask about this reading');
  await stop('reading');
  await app.press('Send');
  await app.text('AI is turned off').waitFor();
  await stop('ai-off');
});
