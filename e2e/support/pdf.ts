import { execFileSync } from 'node:child_process'
import { readFile } from 'node:fs/promises'

import { type Page, test } from '@playwright/test'

import { clickButton } from './app'

/** Returns the mean gray level of the first page: 0 is black and 255 is white. */
function measureBrightness(path: string) {
  const image = execFileSync('pdftoppm', ['-gray', '-singlefile', '-r', '36', path])
  return image.reduce((sum, level) => sum + level, 0) / image.length
}

/** Clicks Export PDF. The preview downloads the HTML that a phone would print. */
export async function downloadExportHtml(page: Page) {
  const downloadEvent = page.waitForEvent('download')
  await clickButton(page, 'Export PDF')
  const download = await downloadEvent
  return {
    fileName: download.suggestedFilename(),
    html: await readFile(await download.path(), 'utf8'),
  }
}

/** Prints `html` into the test's output directory, on a device whose theme is dark. */
export async function printPdf(page: Page, html: string) {
  const path = test.info().outputPath('export.pdf')
  const printPage = await page.context().newPage()
  await printPage.emulateMedia({ colorScheme: 'dark' })
  await printPage.setContent(html)
  await printPage.pdf({ path, preferCSSPageSize: true })
  await printPage.close()

  const rawText = execFileSync('pdftotext', ['-raw', path, '-'], { encoding: 'utf8' })
  return {
    /** The text of the whole document, with each run of whitespace as one space. */
    text: rawText.replace(/\s+/g, ' '),
    /** The lines of each page, without its page number. */
    pages: rawText
      .split('\f')
      .slice(0, -1)
      .map((pageText) => pageText.split('\n').filter((line) => !/^(\d+ \/ \d+)?$/.test(line))),
    listImages: () => execFileSync('pdfimages', ['-list', path], { encoding: 'utf8' }),
    measureBrightness: () => measureBrightness(path),
  }
}
