import type { Page } from '@playwright/test'

interface Sheet {
  pictures: Buffer[]
  columns: number
  /** Of one picture, in pixels. */
  width: number
  path: string
}

/** Saves PNGs side by side as one picture. */
export async function saveSheet(page: Page, { pictures, columns, width, path }: Sheet): Promise<void> {
  const images = pictures.map(
    png => `<img width="${width}" style="border-radius:12px" src="data:image/png;base64,${png.toString('base64')}">`,
  )
  await page.setContent(
    `<main style="display:inline-grid;grid-template-columns:repeat(${columns},auto);gap:16px;
      padding:16px;background:#71717A">${images.join('')}</main>`,
  )
  await page.locator('main').screenshot({ path })
}
