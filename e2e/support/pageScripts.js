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
    await Promise.allSettled([...document.fonts].map(font => font.load()));
  }
}

/** Imitates the system's text size setting, and returns a function that undoes the change. */
export function scaleText(fontScale) {
  // react-native-web discards the props for text scaling, so they are read from React's tree.
  function getTextProps(element) {
    let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps ?? {};
  }

  function getFittingFontSize(element) {
    const widthRatio = (element.clientWidth - 2) / element.scrollWidth;
    return `${parseFloat(element.style.fontSize) * widthRatio}px`;
  }

  const changes = [...document.querySelectorAll('[dir], [dir] span, [dir] a')].map(element => {
    const {allowFontScaling = true, maxFontSizeMultiplier = Infinity} = getTextProps(element);
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    const scaleLength = length => (length === 'normal' ? '' : `${parseFloat(length) * scale}px`);
    const {fontSize, lineHeight} = getComputedStyle(element);
    return {
      element,
      style: element.style,
      original: {fontSize: element.style.fontSize, lineHeight: element.style.lineHeight},
      scaled: {fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight)},
    };
  });
  changes.forEach(({style, scaled}) => Object.assign(style, scaled));
  changes
    .filter(({element}) => getTextProps(element).adjustsFontSizeToFit)
    .map(({element, style}) => ({style, fontSize: getFittingFontSize(element)}))
    .forEach(({style, fontSize}) => Object.assign(style, {fontSize}));
  return () => changes.forEach(({style, original}) => Object.assign(style, original));
}
