// Redraws the app's icons from the tomato mark: npx tsx scripts/draw-icons.ts
import { chromium } from '@playwright/test';

import { fruitColors, palettes } from '../src/ui/tokens';
import { TOMATO } from '../src/ui/tomato-shape';
import { chromiumOptions } from './chromium';

const { paper } = palettes.light;

/** `margin` is in units of the mark's 48-unit grid. Android crops an adaptive icon to its middle two thirds. */
const ICONS = [
  { path: 'assets/icon.png', size: 1024, margin: 9, background: paper },
  { path: 'assets/adaptive-icon.png', size: 1024, margin: 20 },
  { path: 'assets/mark.png', size: 512, margin: 0 },
  { path: 'assets/favicon.png', size: 64, margin: 0 },
  { path: 'public/icon-192.png', size: 192, margin: 10, background: paper },
  { path: 'public/icon-512.png', size: 512, margin: 10, background: paper },
];

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const { path, size, margin, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0;background:${background ?? 'none'}">
      <svg style="display:block" viewBox="${-margin} ${-margin} ${48 + 2 * margin} ${48 + 2 * margin}">
        <path d="${TOMATO.body}" fill="${fruitColors.red}"/>
        <path d="${TOMATO.shine}" fill="none" stroke="#fff8" stroke-width="2.4" stroke-linecap="round"/>
        <path d="${TOMATO.calyx}" fill="${TOMATO.calyxColor}"/>
      </svg>`);
    await page.screenshot({ path, omitBackground: !background });
  }
  await browser.close();
}

void main();
