import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { ElementHandle, Locator } from 'playwright-core';
import { DEFAULT_VIEWPORT, type Phone } from '../browser/open-phone';
import { auditContrast } from './audit-contrast';
import { auditControls } from './audit-controls';
import { auditLineBreaks } from './audit-line-breaks';

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));

const SMALL_VIEWPORT = { width: 360, height: 640 };
const MAX_FRAME_COUNT = 12;
const SKELETON_SELECTOR = '[role="progressbar"][aria-label="Načítava sa"]:not([aria-hidden="true"] *)';
const BUSY_STATE_PATTERN = /--.*(loading|processing|busy)/;
const ERROR_STATE_PATTERN = /--errors?$/;

/** A skeleton is empty for its first 200 ms. Then its content pulses between the opacities 0.7 and 1. */
async function waitForSkeleton(phone: Phone): Promise<void> {
  await phone.waitForFunction((selector) => {
    const contents = Array.from(document.querySelectorAll(selector), (skeleton) => skeleton.firstElementChild);
    return (
      contents.length > 0 && contents.every((content) => content && Number(getComputedStyle(content).opacity) >= 0.7)
    );
  }, SKELETON_SELECTOR);
}

/** Waits for skeletons and busy buttons to disappear and for images to load, unless `name` is itself a busy state. */
async function waitUntilLoaded(phone: Phone, name: string): Promise<void> {
  if (name.endsWith('--loading')) await waitForSkeleton(phone);
  if (BUSY_STATE_PATTERN.test(name)) return;
  await phone.locator(`${SKELETON_SELECTOR}:empty`).first().waitFor({ state: 'detached' });
  const busyIndicators = phone.locator(`${SKELETON_SELECTOR}, [aria-busy="true"]`);
  await busyIndicators.filter({ visible: true }).first().waitFor({ state: 'hidden' });
  await phone.locator('img[data-loading="true"]').first().waitFor({ state: 'detached' });
}

/** Two frames can be equal only because the page is busy rendering the next one. */
async function waitForIdleThread(phone: Phone): Promise<void> {
  await phone.evaluate(
    () => new Promise((resolve) => requestIdleCallback(() => requestAnimationFrame(resolve), { timeout: 1000 })),
  );
}

/** A handle, unlike a locator, still matches after the language has changed. */
async function findSubjectElement(
  phone: Phone,
  name: string,
  subject?: Locator,
): Promise<ElementHandle<Element> | null> {
  if (subject) return subject.elementHandle();
  const errorMessage = phone.getByRole('alert').first();
  return ERROR_STATE_PATTERN.test(name) && (await errorMessage.count()) > 0 ? errorMessage.elementHandle() : null;
}

/** Saves the first frame that equals its predecessor, or the last frame of a screen that keeps animating. */
async function saveSettledFrame(
  phone: Phone,
  name: string,
  subjectElement: ElementHandle<Element> | null,
): Promise<void> {
  let frame = await phone.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const previousFrame = frame;
    await waitForIdleThread(phone);
    await subjectElement?.evaluate((element) => {
      if (element instanceof HTMLElement) element.style.scrollMarginBlock = '32px 20px';
      element.scrollIntoView({ block: 'nearest' });
    });
    frame = await phone.screenshot();
    if (frame.equals(previousFrame)) break;
  }
  await writeFile(join(OUTPUT_DIRECTORY, `${name}.png`), frame);
}

async function auditLayout(phone: Phone): Promise<string[]> {
  return [...(await auditControls(phone)), ...(await auditLineBreaks(phone))];
}

/** Returns the audit's violations. Controls are measured on the small display, where they are smallest. */
export async function captureThemesAndSizes(phone: Phone, name: string, subject?: Locator): Promise<string[]> {
  await waitUntilLoaded(phone, name);
  const subjectElement = await findSubjectElement(phone, name, subject);
  await saveSettledFrame(phone, `${name}--light`, subjectElement);
  const violations = [...(await auditLineBreaks(phone)), ...(await auditContrast(phone))];

  await phone.updateSettings({ colorScheme: 'dark' });
  await saveSettledFrame(phone, `${name}--dark`, subjectElement);
  violations.push(...(await auditContrast(phone)));
  await phone.updateSettings({ colorScheme: 'light' });

  await phone.setViewportSize(SMALL_VIEWPORT);
  await saveSettledFrame(phone, `${name}-small--light`, subjectElement);
  violations.push(...(await auditLayout(phone)));

  await phone.updateSettings({ language: 'en' });
  await saveSettledFrame(phone, `${name}-english-small--light`, subjectElement);
  violations.push(...(await auditLayout(phone)));
  await phone.updateSettings({ language: 'sk' });

  await phone.setViewportSize(DEFAULT_VIEWPORT);
  await waitForIdleThread(phone);
  return violations;
}

/** Returns the audit's violations. */
export async function captureLargeText(phone: Phone, name: string, subject?: Locator): Promise<string[]> {
  await waitUntilLoaded(phone, name);
  const subjectElement = await findSubjectElement(phone, name, subject);
  await saveSettledFrame(phone, `${name}-large-text--light`, subjectElement);
  const violations = await auditLineBreaks(phone);

  await phone.setViewportSize(SMALL_VIEWPORT);
  await saveSettledFrame(phone, `${name}-large-text-small--light`, subjectElement);
  violations.push(...(await auditLayout(phone)));

  await phone.setViewportSize(DEFAULT_VIEWPORT);
  await waitForIdleThread(phone);
  return violations;
}
