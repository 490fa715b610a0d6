// Renders the images that app.json names from assets/mark.svg.
import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { findChromiumPath } from '../e2e/support/chromium';

const IMAGE_SIZE_PX = 1024;

// Android masks an adaptive icon and a splash icon to a circle of about two thirds of the image.
const IMAGES = [
  { path: 'assets/icon.png', markStyle: 'width: 68%', background: '#0b1620' },
  { path: 'assets/adaptive-icon.png', markStyle: 'width: 48%' },
  { path: 'assets/monochrome-icon.png', markStyle: 'width: 48%; filter: brightness(0)' },
  { path: 'assets/splash-icon.png', markStyle: 'width: 100%' },
];

async function renderIcons(): Promise<void> {
  const markSvg = await readFile('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
    for (const { path, markStyle, background = 'none' } of IMAGES) {
      await page.setContent(
        `<body style="display: grid; place-items: center; height: 100vh; margin: 0; background: ${background}">
           <div style="display: grid; ${markStyle}">${markSvg}</div>
         </body>`,
      );
      await page.screenshot({ path, omitBackground: background === 'none' });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
