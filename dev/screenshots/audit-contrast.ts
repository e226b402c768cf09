import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from 'playwright-core';

/** Returns a message for each visible text whose contrast with the fill behind it is under the WCAG AA minimum. */
export async function auditContrast(page: Page): Promise<string[]> {
  // Legacy mode runs in the page itself. The default opens a second page, which a phone's context does not allow.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withRules('color-contrast').analyze();
  return violations.flatMap(({ nodes }) => nodes.map(({ html, failureSummary }) => `${html}: ${failureSummary}`));
}
