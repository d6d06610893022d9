// Draws the app's icons from its mark.
import { chromium } from '@playwright/test'

import { MARK_STROKES } from '@/theme/app-mark-shape'
import { BRAND } from '@/theme/palette'

import { chromiumOptions } from './lib/chromium'

const { ground, deepGround, mark } = BRAND

// Android masks an adaptive icon to its middle two thirds, so that one has a margin.
const ICONS = [
  { name: 'icon', viewBox: '0 0 100 100', background: `linear-gradient(135deg, ${ground}, ${deepGround})` },
  { name: 'icon-foreground', viewBox: '-22 -22 144 144', background: 'none' },
]

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions())
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } })
  const paths = MARK_STROKES.map(({ path, width }) => `<path d="${path}" stroke-width="${width}"/>`).join('')
  for (const { name, viewBox, background } of ICONS) {
    await page.setContent(
      `<body style="margin:0"><svg style="display:block;background:${background}" viewBox="${viewBox}"
        fill="none" stroke="${mark}" stroke-linecap="round" stroke-linejoin="round">${paths}</svg>`,
    )
    await page.screenshot({ path: `src/assets/${name}.png`, omitBackground: true })
  }
  await browser.close()
}

void main()
