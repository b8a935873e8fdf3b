/** A browser always reports a font scale of 1, so each `useWindowDimensions` is told otherwise. */
const reportFontScale = (page, fontScale) =>
  page.evaluate(async (scale) => {
    const root = document.getElementById('root');
    const fibers = [
      root[Object.keys(root).find((key) => key.startsWith('__reactContainer'))].stateNode.current,
    ];
    for (const { child, sibling, memoizedState } of fibers) {
      fibers.push(...[child, sibling].filter(Boolean));
      for (let hook = memoizedState; hook; hook = hook.next)
        if (hook.memoizedState?.fontScale) hook.queue.dispatch({ ...hook.memoizedState, fontScale: scale });
    }
    // Wait two frames: one for React to commit, one for onLayout handlers.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, fontScale);

/** Doubles all text as a phone's setting would, honouring each text's own cap, while `work` runs. */
export async function withLargeText(page, work) {
  await reportFontScale(page, 2);
  const undo = await page.evaluateHandle(() => {
    const scaleOf = (element) => {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      return Math.min(2, fiber?.memoizedProps.maxFontSizeMultiplier ?? 2);
    };
    const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] *, input, textarea')].map(
      (element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scaled = (size) => (size === 'normal' ? '' : `${parseFloat(size) * scaleOf(element)}px`);
        const before = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
        return { element, before, after: { fontSize: scaled(fontSize), lineHeight: scaled(lineHeight) } };
      },
    );
    for (const { element, after } of texts) Object.assign(element.style, after);
    return () => texts.forEach(({ element, before }) => Object.assign(element.style, before));
  });
  const result = await work();
  await undo.evaluate((restore) => restore());
  await reportFontScale(page, 1);
  return result;
}

/** Text that runs off the screen or out of its box, split words, and controls too small for a thumb. */
export const layoutFaults = (page) =>
  page.evaluate(() => {
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (element) => element.offsetWidth > 1 && !element.closest('[aria-hidden=true], [inert]'),
      );
    const scrollsSideways = (element) =>
      element &&
      (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));
    const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);

    const spilled = shown('[dir=auto]').filter((text) => {
      const [own, box] = [text, text.parentElement].map((element) => element.getBoundingClientRect());
      const offScreen = (own.left < -1 || own.right > innerWidth + 1) && !scrollsSideways(text);
      return (
        offScreen ||
        (getComputedStyle(text).position !== 'absolute' &&
          (own.height > box.height + 2 || own.width > box.width + 2))
      );
    });
    const split = shown('[dir=auto]')
      .flatMap((text) => [...text.childNodes].filter((node) => node instanceof Text))
      .flatMap((node) =>
        [...node.data.matchAll(/(?<!\S)[a-z]+(?!\S)/gi)].filter(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        }),
      );
    const small = shown('[role=button], [role=tab], [role=radio], [role=switch]').filter(
      (control) => Math.min(control.offsetWidth, control.offsetHeight) < 44,
    );
    return [
      ...spilled.map((text) => `spills: ${nameOf(text)}`),
      ...split.map(([word]) => `split: ${word}`),
      ...small.map((control) => `under 44: ${nameOf(control)}`),
    ];
  });
