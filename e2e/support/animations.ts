import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 12;
/** Bounds the wait on screens whose animation loops, such as a skeleton or a recording. */
const MAX_FRAME_COUNT = 60;

/** Reanimated writes inline styles from JavaScript, so Playwright can neither detect nor fast-forward its animations. */
export async function waitForAnimations(page: Page): Promise<void> {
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
