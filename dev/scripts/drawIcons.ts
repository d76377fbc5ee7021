// Draws the logo, a folded leaf that shelters a small sun, into mobile/assets. Run `npx tsx dev/scripts/drawIcons.ts`.
import { join } from 'node:path'
import { chromium } from 'playwright-core'
import { chromiumOptions } from '../printing/chromium'

interface Inks {
  upper: string
  lower: string
  sun: string
}

interface Picture {
  size: number
  inks: Inks
  /** The logo's share of the picture's side. */
  scale: number
  ground?: string
}

const PRIMARY = '#14695F'
const onDark: Inks = { upper: '#FFFFFF', lower: '#A5DDD1', sun: '#F7BE6A' }
const onLight: Inks = { upper: PRIMARY, lower: '#55AE9D', sun: '#EDA23B' }
const onEither: Inks = { upper: '#1F8A7C', lower: '#63BCAB', sun: '#EDA23B' }
const silhouette: Inks = { upper: '#FFFFFF', lower: '#FFFFFF', sun: '#FFFFFF' }

// Android crops adaptive icons and the splash to a circle, hence their wide margins.
const PICTURES: Record<string, Picture> = {
  icon: { size: 1024, inks: onDark, scale: 0.74, ground: PRIMARY },
  'adaptive-icon': { size: 1024, inks: onDark, scale: 0.5 },
  'monochrome-icon': { size: 1024, inks: silhouette, scale: 0.5 },
  'notification-icon': { size: 96, inks: silhouette, scale: 1 },
  splash: { size: 1024, inks: onLight, scale: 0.8 },
  'splash-dark': { size: 1024, inks: onDark, scale: 0.8 },
  logo: { size: 384, inks: onEither, scale: 1 },
}

function draw({ size, inks, scale, ground = 'none' }: Picture): string {
  return `<svg width="${size}" height="${size}" viewBox="0 0 100 100" style="position: fixed; inset: 0">
    <rect width="100" height="100" fill="${ground}" />
    <g transform="translate(50 50) scale(${scale}) translate(-52 -50)">
      <path fill="${inks.upper}" d="M15.5 88C5 58 9 12 51 10C69 9.2 84 19 95 35C58 20 8 34 22 85.8A3.43 3.43 0 0 1 15.5 88Z" />
      <path fill="${inks.lower}" d="M25.5 55.5C37 32 68 27.5 94 38C80 54 64 56.5 50 53.5C40 51.4 32 52 25.5 55.5Z" />
      <circle fill="${inks.sun}" cx="56" cy="76" r="14.5" />
    </g>
  </svg>`
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions())
  try {
    for (const [name, picture] of Object.entries(PICTURES)) {
      const page = await browser.newPage({ viewport: { width: picture.size, height: picture.size } })
      await page.setContent(draw(picture))
      const path = join(__dirname, '../../mobile/assets', `${name}.png`)
      await page.screenshot({ path, omitBackground: !picture.ground })
    }
  } finally {
    await browser.close()
  }
}

void drawIcons()
