/**
 * Runs in the page. A browser has no system font scale, so this multiplies the size of each text
 * and input by `fontScale`, up to the `maxFontSizeMultiplier` prop that a phone would honour.
 */
export function scaleText(fontScale) {
  function findMaxMultiplier(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey];
    while (fiber && (fiber.stateNode === element || !(fiber.stateNode instanceof Element))) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      fiber = fiber.return;
    }
    return element.tagName === 'SPAN' ? findMaxMultiplier(element.parentElement) : Infinity;
  }

  // ListRow multiplies its flex basis by the font scale, which is always 1 in a browser.
  for (const element of document.querySelectorAll('[style*="flex-basis"]:not([data-is-scaled])')) {
    element.dataset.isScaled = 'true';
    element.style.flexBasis = `calc(${element.style.flexBasis} * ${fontScale})`;
  }

  const sizes = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')]
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ element, style }) => !element.dataset.isScaled && /IBMPlex/.test(style.fontFamily))
    .map(({ element, style }) => ({
      element,
      fontSize: parseFloat(style.fontSize),
      lineHeight: parseFloat(style.lineHeight),
    }));
  for (const { element, fontSize, lineHeight } of sizes) {
    const multiplier = Math.min(fontScale, findMaxMultiplier(element));
    element.dataset.isScaled = 'true';
    element.style.fontSize = `${fontSize * multiplier}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * multiplier}px`;
  }
}
