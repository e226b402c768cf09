import type { Page } from 'playwright-core';

const MIN_TARGET_SIZE = 48;
const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider', 'menuitem'];
/** An enabled `Pressable` has `tabindex="0"`, with or without a role. A modal's focus guards are `presentation`. */
const CONTROL_SELECTORS = [
  '[tabindex="0"]:not([role="presentation"])',
  'input',
  'textarea',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
];

interface Control {
  role: string | null;
  name: string;
  width: number;
  height: number;
  isCutOff: boolean;
  html: string;
}

/** Runs in the page, so it cannot refer to this module's other declarations. */
function measureControls(elements: HTMLElement[]): Control[] {
  return elements
    .filter(
      (element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden="true"]'),
    )
    .map((element) => {
      const isTextInput = element.matches('input, textarea');
      // A `TextField` focuses its input from a pressable parent, and an HTML form from a label.
      const target =
        isTextInput && element.parentElement?.matches('[tabindex], label') ? element.parentElement : element;
      const { bottom } = element.getBoundingClientRect();
      let isCutOff = false;
      for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
        const { overflowY, position } = getComputedStyle(ancestor);
        if (overflowY === 'auto' || overflowY === 'scroll') break;
        const isClipping = overflowY === 'hidden' || position === 'fixed';
        if (isClipping && bottom > ancestor.getBoundingClientRect().bottom + 1) isCutOff = true;
      }
      return {
        isCutOff,
        role: isTextInput ? 'textbox' : element.getAttribute('role'),
        name: (element.getAttribute('aria-label') ?? (element.closest('label') ?? element).innerText).trim(),
        width: target.offsetWidth,
        height: target.offsetHeight,
        html: element.outerHTML.slice(0, 120),
      };
    });
}

function listViolations({ role, name, width, height, isCutOff, html }: Control): string[] {
  const violations: string[] = [];
  const subject = name === '' ? html : `"${name}"`;
  if (role === null) violations.push(`${subject} has no role`);
  if (name === '') violations.push(`${subject} has no accessible name`);
  if (isCutOff) violations.push(`${subject} is cut off and cannot be scrolled into view`);
  if (Math.min(width, height) < MIN_TARGET_SIZE) {
    violations.push(`${subject} is ${width} × ${height}, under ${MIN_TARGET_SIZE} points`);
  }
  return violations;
}

/**
 * Returns a message for each visible control that is cut off, or lacks a role, a name or a 48-point target.
 * The target is the layout box: `hitSlop` does not count, because a phone clips it to the parent's bounds.
 */
export async function auditControls(page: Page): Promise<string[]> {
  const controls = page.locator(CONTROL_SELECTORS.join(', '));
  return (await controls.evaluateAll(measureControls)).flatMap(listViolations);
}
