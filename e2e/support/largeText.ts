import type { Page } from '@playwright/test';
import { CAPPED_SCALE, LARGEST_FONT } from '../../src/theme/typography';

/** Doubles the text as a phone's setting would, within the limits that `Text` gives the phone. */
export async function enlargeText(page: Page): Promise<() => Promise<void>> {
  const undo = await page.evaluateHandle(
    ({ cappedScale, largestFont }) => {
      const texts = [
        ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea'),
      ].map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const before = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
        return { element, before, size: parseFloat(fontSize), leading: parseFloat(lineHeight) };
      });
      for (const { element, size, leading } of texts) {
        const scale = element.closest('[data-testid=capped-text]')
          ? cappedScale
          : Math.max(1, Math.min(2, largestFont / size));
        element.style.fontSize = `${size * scale}px`;
        if (leading) element.style.lineHeight = `${leading * scale}px`;
      }
      return () => texts.forEach(({ element, before }) => Object.assign(element.style, before));
    },
    { cappedScale: CAPPED_SCALE, largestFont: LARGEST_FONT },
  );
  return () => undo.evaluate(restore => restore());
}
