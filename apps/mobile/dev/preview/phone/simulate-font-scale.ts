import { Dimensions } from 'react-native';

/** The part of React's fiber node that leads from a DOM element to the props of its `Text` or `TextInput`. */
interface Fiber {
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
  return: Fiber | null;
}

/** react-native-web ignores `maxFontSizeMultiplier`, so the DOM does not carry it. */
function getMaxMultiplier(element: HTMLElement): number {
  let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] as Fiber | null | undefined;
  while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) fiber = fiber.return;
  const { maxFontSizeMultiplier = 1, allowFontScaling = true } = fiber?.memoizedProps ?? {};
  return allowFontScaling ? maxFontSizeMultiplier : 1;
}

function scaleTextElements(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
    const multiplier = Math.min(fontScale, getMaxMultiplier(element));
    element.style.setProperty('--scaled-size', `calc(${element.style.fontSize} * ${multiplier})`);
    element.style.setProperty('--scaled-line-height', `calc(${element.style.lineHeight} * ${multiplier})`);
  }
}

/** Scales text like the phone's font size setting, which browsers lack. `phone.css` applies the two variables. */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', () => {
    Object.assign(Dimensions.get('window'), { fontScale });
    // Another window size changes the font size and the limit of existing elements, in React's next render.
    requestAnimationFrame(() => setTimeout(() => scaleTextElements(fontScale)));
  });
  new MutationObserver(() => scaleTextElements(fontScale)).observe(document.body, { childList: true, subtree: true });
}
