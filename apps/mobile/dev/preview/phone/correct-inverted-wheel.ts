function findScrollContainer(element: Element | null): Element | null {
  if (!element || getComputedStyle(element).overflowY === 'auto') return element;
  return findScrollContainer(element.parentElement);
}

function isFlippedVertically(element: Element | null): boolean {
  if (!element) return false;
  const hasFlipTransform = new DOMMatrix(getComputedStyle(element).transform).d < 0;
  return hasFlipTransform !== isFlippedVertically(element.parentElement);
}

/** An inverted list is flipped with a transform, which makes a mouse wheel scroll it in the wrong direction. */
export function correctInvertedWheel(event: WheelEvent): void {
  const container = findScrollContainer(event.target instanceof Element ? event.target : null);
  if (!container || !isFlippedVertically(container)) return;
  event.preventDefault();
  container.scrollTop -= event.deltaY;
}
