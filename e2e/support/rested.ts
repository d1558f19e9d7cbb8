import type { Locator } from '@playwright/test';
import { DOUBLE_TAP_MS } from '../../src/components/useGuardedPress';
import { NOTICEABLE_MS } from '../../src/components/useSpinner';

/** Runs in the page, whose timers a busy machine delays as it does the button's own. */
async function waitIfTappedBefore(button: Element & { tapped?: boolean }, restMs: number) {
  const stepMs = 50;
  for (let idleMs = 0; button.tapped && idleMs <= restMs; idleMs += stepMs) {
    await new Promise(resolve => setTimeout(resolve, stepMs));
    if (button.isConnected && button.ariaBusy === 'true') idleMs = 0;
  }
  button.tapped = true;
}

/** A button ignores taps during a save, which shows only if it is slow, and for a moment after. */
export async function rested(button: Locator): Promise<Locator> {
  const free = button.and(button.page().locator(':not([aria-busy=true])'));
  await free.evaluate(waitIfTappedBefore, NOTICEABLE_MS + DOUBLE_TAP_MS);
  return free;
}
