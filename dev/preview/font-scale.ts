import { Dimensions } from 'react-native';

const SCALED_PROPERTIES = ['font-size', 'line-height'];

/** The limits that the app's Text passes as maxFontSizeMultiplier, which the DOM does not keep. */
function getMaxFontScale(element: HTMLElement, fontSizePx: number): number {
  if (element.closest('[role="tab"]')) return 1.2;
  if (fontSizePx >= 28) return 1.25;
  if (fontSizePx >= 24) return 1.35;
  return fontSizePx >= 18 ? 1.7 : 2;
}

/** Approximates the phone's text size setting, which browsers do not expose to React Native. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const style = getComputedStyle(element);
      const scale = Math.min(fontScale, getMaxFontScale(element, parseFloat(style.fontSize)));
      for (const property of SCALED_PROPERTIES) {
        element.style.setProperty(property, `${parseFloat(style.getPropertyValue(property)) * scale}px`);
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}
