// These functions run in the browser through `page.evaluate`, so each is self-contained.

/** Resolves once the DOM has stopped changing and every font and image has loaded. */
export async function waitForStableDocument() {
  const IDLE_MS = 150;
  const TIMEOUT_MS = 2000;

  await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  const deadline = performance.now() + TIMEOUT_MS;
  let previousHtml;
  while (previousHtml !== document.body.innerHTML && performance.now() < deadline) {
    previousHtml = document.body.innerHTML;
    await new Promise(resolve => setTimeout(() => requestAnimationFrame(resolve), IDLE_MS));
    await Promise.allSettled([...document.images].map(image => image.decode()));
    await document.fonts.ready;
  }
}

/** Imitates the system's text size setting, and returns a function that undoes the change. */
export function scaleText(fontScale) {
  // react-native-web discards `maxFontSizeMultiplier`, so it is read from React's tree.
  function getMaxFontScale(element) {
    let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
  }

  const changes = [...document.querySelectorAll('[dir], [dir] span, [dir] a')].map(element => {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const scaleLength = length => (length === 'normal' ? '' : `${parseFloat(length) * scale}px`);
    const {fontSize, lineHeight} = getComputedStyle(element);
    return {
      style: element.style,
      original: {fontSize: element.style.fontSize, lineHeight: element.style.lineHeight},
      scaled: {fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight)},
    };
  });
  changes.forEach(({style, scaled}) => Object.assign(style, scaled));
  return () => changes.forEach(({style, original}) => Object.assign(style, original));
}
