/** Opens the Chat tab and sends a message. It returns once the reply, a failure or the Paywall is on show. */
export async function sendChat(app, text) {
  await app.open('Chat');
  await app.field('Message').fill(text);
  await app.press('Send');
  await app.page.locator('[aria-label=Send][aria-busy=true]').waitFor({ state: 'detached' });
}
