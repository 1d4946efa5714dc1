import { Dimensions, type TextProps } from 'react-native';

const SCALED_PROPERTIES = ['font-size', 'line-height'];
// react-native-web renders a nested text as a span without the attribute.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the font scaling props, so they are read from the element's component. */
function getMaxFontScale(element: HTMLElement): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = (entry?.[1] ?? null) as Fiber | null; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleElement(element: HTMLElement, fontScale: number): void {
  const style = getComputedStyle(element);
  const scale = Math.min(fontScale, getMaxFontScale(element));
  const sizesPx = SCALED_PROPERTIES.map((property) => parseFloat(style.getPropertyValue(property)));
  SCALED_PROPERTIES.forEach((property, index) =>
    element.style.setProperty(property, `${(sizesPx[index] ?? 0) * scale}px`),
  );
}

/** Approximates the phone's text size setting, which browsers do not expose to React Native. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (!scaledElements.has(element)) scaleElement(element, fontScale);
      scaledElements.add(element);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
