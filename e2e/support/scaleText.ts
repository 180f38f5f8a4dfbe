/**
 * Runs in the page. Scales text as a phone's text size setting does, which react-native-web lacks,
 * and returns a function that restores it. The limits of each `Text` are not in the DOM, so they
 * are read from React's fiber. Layouts that branch on `fontScale` keep their default branch.
 */
export function scaleText(fontScale: number) {
  function getMultiplier(element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, adjustsFontSizeToFit, maxFontSizeMultiplier } =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false || adjustsFontSizeToFit) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return Math.min(fontScale, maxFontSizeMultiplier);
      }
    }
    return fontScale;
  }

  const texts = [...document.querySelectorAll('[dir], [dir] span, input, textarea')].map(
    element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, multiplier: getMultiplier(element) };
    },
  );
  // An animation overrides the style without changing the attributes that React owns.
  const animations = texts.map(({ element, fontSize, lineHeight, multiplier }) =>
    element.animate(
      {
        fontSize: `calc(${fontSize} * ${multiplier})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${multiplier})`,
      },
      { fill: 'forwards' },
    ),
  );
  return () => animations.forEach(animation => animation.cancel());
}
