import { writeFile } from 'node:fs/promises';
import { test, type Page } from '@playwright/test';
import { getButton } from './controls';

/** Returns a 900×1200 PNG of a head and shoulders. */
export async function drawPortrait(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 1200 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    const circles = [
      { color: '#c9dcd2', y: 600, radius: 800 },
      { color: '#33261f', y: 520, radius: 240 },
      { color: '#7a3e52', y: 1190, radius: 410 },
      { color: '#e8bf9f', y: 580, radius: 180 },
    ];
    for (const { color, y, radius } of circles) {
      context.fillStyle = color;
      context.beginPath();
      context.arc(450, y, radius, 0, 2 * Math.PI);
      context.fill();
    }
    return canvas.toDataURL();
  });
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Picks a file with the content `buffer` from the open photo sheet. */
export async function choosePhoto(page: Page, buffer: Buffer): Promise<void> {
  // Playwright transfers a buffer to the page as base64, which takes seconds for 10 MB.
  const filePath = test.info().outputPath('photo.png');
  await writeFile(filePath, buffer);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles(filePath);
}
