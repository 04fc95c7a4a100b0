import path from 'node:path';

import { launchChromium } from '../browser/launch-chromium';
import { drawGradient, drawMark, MARK_RADIUS } from './draw-mark';
import { ICON_VARIANTS, type IconVariant } from './icon-variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/images');

function drawIcon({ sizePx, background, mark }: IconVariant): string {
  const radius = MARK_RADIUS / (mark?.scale ?? 1);
  const backgroundMarkup = background
    ? `${drawGradient('background', background, radius)}<circle r="${2 * radius}" fill="url(#background)"/>`
    : '';
  return `<svg width="${sizePx}" height="${sizePx}" style="position: absolute; inset: 0"
    viewBox="${-radius} ${-radius} ${2 * radius} ${2 * radius}">
    ${backgroundMarkup}${mark ? drawMark(mark.palette) : ''}
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const variant of ICON_VARIANTS) {
      const outputPath = path.join(OUTPUT_DIRECTORY, variant.fileName);
      await page.setViewportSize({ width: variant.sizePx, height: variant.sizePx });
      await page.setContent(drawIcon(variant));
      await page.screenshot({ path: outputPath, omitBackground: variant.background === undefined });
      console.log(`Wrote ${path.relative(process.cwd(), outputPath)}`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
