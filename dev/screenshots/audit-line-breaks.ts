import type { Page } from 'playwright-core';

/** Runs in the page, so it cannot refer to this module's other declarations. */
function listSplitWords(): string[] {
  const splitWords: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();

  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (!element?.checkVisibility({ visibilityProperty: true }) || element.closest('[aria-hidden="true"]')) continue;
    for (const match of (node.textContent ?? '').matchAll(/[\p{L}\d]+/gu)) {
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const lineTops = new Set(Array.from(range.getClientRects(), (rectangle) => rectangle.top));
      if (lineTops.size > 1) splitWords.push(match[0]);
    }
  }
  return splitWords;
}

/** Returns a message for each word or number that is split between two lines because its container is too narrow. */
export async function auditLineBreaks(page: Page): Promise<string[]> {
  const splitWords = new Set(await page.evaluate(listSplitWords));
  return [...splitWords].map((word) => `"${word}" is split between lines`);
}
