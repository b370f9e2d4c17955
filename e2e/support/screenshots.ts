import path from 'node:path';

import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const STABLE_FRAME_COUNT = 12;
/** Bounds the wait on screens whose animation loops, such as a skeleton or a recording. */
const MAX_FRAME_COUNT = 60;

const DEFAULT_VARIANT = { suffix: 'light', colorScheme: 'light', viewport: { width: 390, height: 844 } } as const;
const VARIANTS = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, suffix: 'dark', colorScheme: 'dark' },
  { ...DEFAULT_VARIANT, suffix: 'small', viewport: { width: 320, height: 568 } },
] as const;

async function applyVariant(page: Page, { colorScheme, viewport }: (typeof VARIANTS)[number]): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
}

/** Reanimated writes inline styles from JavaScript, so Playwright can neither detect nor fast-forward its animations. */
async function waitForAnimations(page: Page): Promise<void> {
  await page.evaluate(
    async ({ stableFrameCount, maxFrameCount }) => {
      let frameIndex = 0;
      let lastChangeIndex = 0;
      function recordChange() {
        lastChangeIndex = frameIndex;
      }
      document.addEventListener('scroll', recordChange, { capture: true });
      const observer = new MutationObserver(recordChange);
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      while (frameIndex - lastChangeIndex < stableFrameCount && frameIndex < maxFrameCount) {
        await new Promise(requestAnimationFrame);
        frameIndex += 1;
      }
      observer.disconnect();
      document.removeEventListener('scroll', recordChange, { capture: true });
    },
    { stableFrameCount: STABLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT },
  );
}

export async function captureVariants(page: Page, name: string): Promise<void> {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await waitForAnimations(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variant.suffix}.png`) });
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
