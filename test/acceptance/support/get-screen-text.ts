import type { Phone } from '../../../dev/browser/open-phone';

/** Returns the text of the visible screen and sheet, with every run of whitespace as one space. */
export async function getScreenText(phone: Phone): Promise<string> {
  const accessibilityTree = await phone.locator('body').ariaSnapshot();
  return accessibilityTree.replace(/\s+/g, ' ');
}
