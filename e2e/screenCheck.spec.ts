import { expect, test } from '@playwright/test';
import { screenFaults } from './support/checkScreen';

// Every other spec trusts this check to find nothing, so it has to be able to find something.
test('the screen check finds each kind of fault, and passes what is sound', async ({ page }) => {
  await page.setContent(`<html lang="en"><title>Faults</title><body style="margin:0;font:16px monospace">
    <div dir="auto">A sound line of text that is long enough to wrap</div>
    <div dir="auto" style="width:380px;text-align:right">Wide</div>
    <div dir="auto" style="width:60px;overflow-wrap:anywhere">1,877</div>
    <div style="height:20px;overflow:hidden"><div dir="auto">Short</div></div>
    <div role="button" style="width:30px;height:44px">X</div>
    <div dir="auto" style="color:#ccc">Faint</div>`);

  expect(await screenFaults(page, 'faults')).toEqual([
    '"X" is only 30×44',
    expect.stringMatching(/^color-contrast.*Faint/),
    '"Wide" overflows sideways at 320 px',
    'The page scrolls sideways at 320 px',
    '"1,877" breaks inside "1,877" at 200% text',
    '"Short" is cut off at 200% text',
  ]);
});
