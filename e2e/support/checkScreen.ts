import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { size } from '../../src/theme/tokens';
import { enlargeText } from './largeText';
import { smallTargets, textFaults } from './layoutFaults';
import { saveSideBySide, settle } from './pictures';
import { PHONE_SIZE, SMALL_PHONE_SIZE } from './sizes';

export async function accessFaults(page: Page): Promise<string[]> {
  // The legacy mode needs no second page, which halves the time.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
}

/** Whatever is wrong with the screen as it is, 320 px wide, and with its text doubled. */
export async function screenFaults(page: Page, name: string): Promise<string[]> {
  const { SHOTS } = process.env;
  const viewport = page.viewportSize() ?? PHONE_SIZE;
  const faults: string[] = [];
  const shots: Buffer[] = [];

  async function look(condition: string) {
    await settle(page);
    faults.push(...(await page.evaluate(textFaults)).map(fault => `${fault} at ${condition}`));
    if (SHOTS) shots.push(await page.screenshot());
  }

  await look(`${viewport.width} px`);
  faults.push(...(await page.evaluate(smallTargets, size.target)), ...(await accessFaults(page)));

  await page.setViewportSize(SMALL_PHONE_SIZE);
  await look(`${SMALL_PHONE_SIZE.width} px`);
  await page.setViewportSize(viewport);
  await settle(page);

  const restoreText = await enlargeText(page);
  await look('200% text');
  await restoreText();

  if (SHOTS) await saveSideBySide(page, shots, path.join(SHOTS, `${name}.png`));
  return faults;
}

/** Fails the test, but lets it go on. With SHOTS set to a folder, saves `name`.png there. */
export async function checkScreen(page: Page, name: string) {
  expect.soft(await screenFaults(page, name), `Faults on the screen "${name}"`).toEqual([]);
}
