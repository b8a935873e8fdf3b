/** Call before the app loads. The result lists each sound that has been started, as it is now. */
export async function listen(page) {
  await page.addInitScript(() => {
    const { play } = HTMLAudioElement.prototype;
    window.played = [];
    HTMLAudioElement.prototype.play = function () {
      window.played.push(this);
      return play.call(this);
    };
  });
  return () =>
    page.evaluate(() =>
      window.played.map(({ src, paused, currentTime }) => ({ src, sounding: !paused && currentTime > 0 })),
    );
}
