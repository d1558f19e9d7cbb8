import type { Page } from '@playwright/test';

/** Waits until nothing has moved between two looks, since a new size takes a few renders. */
export function settle(page: Page) {
  return page.evaluate(async () => {
    const layout = () =>
      JSON.stringify(
        [...document.querySelectorAll('[dir=auto], svg')].map(part => part.getBoundingClientRect()),
      );
    // Bounded, because a spinner never comes to rest.
    for (let looks = 0, before = ''; looks < 20 && before !== layout(); looks++) {
      before = layout();
      await new Promise(resolve => setTimeout(() => requestAnimationFrame(resolve), 60));
    }
  });
}

export async function saveSideBySide(page: Page, shots: Buffer[], file: string) {
  const sheet = await page.context().newPage();
  const zoom = 1 / (await sheet.evaluate(() => devicePixelRatio));
  const images = shots.map(shot => `<img src="data:image/png;base64,${shot.toString('base64')}">`);
  await sheet.setContent(`
    <style>
      main { display: flex; align-items: start; gap: 16px; width: max-content; padding: 16px; background: #33373d }
      img { zoom: ${zoom}; border-radius: 16px }
    </style>
    <main>${images.join('')}</main>`);
  await sheet.locator('main').screenshot({ path: file });
  await sheet.close();
}
