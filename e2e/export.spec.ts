import { expect, type Page, test } from '@playwright/test'

import type { DocumentBlock } from '@/services/export/document-model'
import { renderDocumentHtml } from '@/services/export/render-document-html'

import { clickButton, getButton, openApp } from './support/app'
import { downloadExportHtml, printPdf } from './support/pdf'

async function openSample(page: Page, title: RegExp) {
  await openApp(page)
  await clickButton(page, title)
}

async function exportFromMenu(page: Page, menuLabel = 'Conversation menu') {
  await clickButton(page, menuLabel)
  const { html, fileName } = await downloadExportHtml(page)
  return { fileName, ...(await printPdf(page, html)) }
}

test.describe('from the app', () => {
  test('acceptance 10: the PDF of a comparison has searchable text', async ({ page }) => {
    await openSample(page, /^Is it safe to keep a laptop/)

    const { text } = await exportFromMenu(page)

    expect(text).toContain('Is it safe to keep a laptop plugged in all day, or should I')
    expect(text).toContain('Keeping it plugged in is safe. Modern laptops run from the adapter')
    expect(text).toContain('Slightly faster wear')
    expect(text).toContain('after 500 to 1,000 full cycles.')
  })

  test('the PDF of a Single chat has its code', async ({ page }) => {
    await openSample(page, /^Why does my Postgres/)

    expect((await exportFromMenu(page)).text).toContain('CREATE INDEX')
  })

  test("the PDF of a column has that provider's thread", async ({ page }) => {
    await openSample(page, /^Explain Bayes/)

    const { text } = await exportFromMenu(page, 'OpenAI column menu')

    expect(text).toContain('Many false alarms')
    expect(text).not.toContain('Gemini')
  })

  test('the PDF of a synthesis has its four sections', async ({ page }) => {
    await openSample(page, /^Is it safe to keep a laptop/)
    await clickButton(page, /^(Synthesise|Synthesis|View synthesis)$/)

    const { text } = await printPdf(page, (await downloadExportHtml(page)).html)

    expect(text).toMatch(/Consensus.+Disagreements.+Unique claims.+Questionable statements/)
  })

  test('exports while offline', async ({ page }) => {
    await openSample(page, /^Three days in Lisbon/)
    await getButton(page, 'Conversation menu').waitFor()
    await page.context().setOffline(true)

    expect((await exportFromMenu(page)).text).toContain('Three days in Lisbon')
  })

  test('the page is light while the app is dark', async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'dark' })
    await openSample(page, /^Three days in Lisbon/)

    expect((await exportFromMenu(page)).measureBrightness()).toBeGreaterThan(220)
  })

  test('a title with markup gives a valid file name and stays text', async ({ page }) => {
    await openSample(page, /^Three days in Lisbon/)
    await clickButton(page, 'Conversation menu')
    await clickButton(page, 'Rename')
    await page.getByRole('textbox', { name: 'Title' }).fill('a/b: <script>"x"?')
    await clickButton(page, 'Save')

    const { fileName, text } = await exportFromMenu(page)

    expect(fileName).toMatch(/^a b script x \d{4}-\d\d-\d\d\.pdf/)
    expect(text).toContain('a/b: <script>"x"?')
  })
})

async function printBlocks(page: Page, blocks: DocumentBlock[]) {
  const header = {
    title: 'Layout',
    headline: 'Layout',
    category: 'Chat',
    qualifier: null,
    summary: '',
    exportedAt: 0,
  }
  return printPdf(page, await renderDocumentHtml({ ...header, blocks }))
}

function createTurn(number: number, source: string): DocumentBlock[] {
  return [
    { type: 'userText', label: `Prompt ${number}`, text: 'Name a moon' },
    { type: 'byline', providerId: 'openai', name: 'Model', badge: null, detail: 'OpenAI' },
    { type: 'markdown', source },
  ]
}

/** The answers differ in length, so that headings fall at many heights of a page. */
function createTurns(turnCount: number) {
  return Array.from({ length: turnCount }, (_, index) => {
    const paragraphs = 'A paragraph.\n\n'.repeat((index % 7) + 1)
    return createTurn(index + 1, `${paragraphs}## Heading\n\nEnd of answer ${index + 1}.`)
  }).flat()
}

function createTable(columnCount: number) {
  const names = Array.from({ length: columnCount }, (_, index) => `Column${index + 1}`)
  const cells = names.map((name) => `A longer sentence in ${name}`).with(0, 'red<br>blue')
  return [names, names.map(() => '---'), cells].map((row) => `|${row.join('|')}|`).join('\n')
}

function createPhotoUri(page: Page) {
  return page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1536, height: 2048 })
    return canvas.toDataURL('image/jpeg')
  })
}

test.describe('page layout', () => {
  test('the last line of 60 turns is extractable', async ({ page }) => {
    const { pages } = await printBlocks(page, createTurns(60))

    expect(pages.at(-1)?.at(-1)).toBe('End of answer 60.')
  })

  test('no heading is alone at the foot of a page', async ({ page }) => {
    const { pages } = await printBlocks(page, createTurns(60))

    const lastLines = pages.map((lines) => lines.at(-1))
    expect(lastLines).not.toContainEqual(expect.stringMatching(/^(Prompt|Model|Heading)/))
  })

  test('a code line of 300 characters wraps', async ({ page }) => {
    const codeLine = '0123456789'.repeat(30)

    const { pages } = await printBlocks(page, createTurn(1, `\`\`\`\n${codeLine}\n\`\`\``))

    const printedLines = pages.flat().filter((line) => /^\d+$/.test(line))
    expect(printedLines.length).toBeGreaterThan(2)
    expect(printedLines.join('')).toBe(codeLine)
  })

  test('CJK text is extractable', async ({ page }) => {
    const { text } = await printBlocks(page, createTurn(1, '这是**「要点」**之一。'))

    expect(text.replaceAll(' ', '')).toContain('这是「要点」之一。')
  })

  test('a photo is present at its full resolution', async ({ page }) => {
    const dataUri = await createPhotoUri(page)

    const pdf = await printBlocks(page, [{ type: 'image', caption: 'photo.jpg', dataUri }])

    expect(pdf.listImages()).toMatch(/image\s+1536\s+2048/)
  })

  test('a table has all of its 8 columns, with whole words', async ({ page }) => {
    const { text } = await printBlocks(page, createTurn(1, createTable(8)))

    expect(text).toContain('Column1 Column2 Column3 Column4 Column5 Column6 Column7 Column8')
    expect(text).toContain('A longer sentence in Column8')
  })

  test('a long word in a cell does not push a column off the page', async ({ page }) => {
    const word = 'w'.repeat(300)

    const { text } = await printBlocks(page, createTurn(1, `|A|B|\n|-|-|\n|${word}|Last cell|`))

    expect(text.replaceAll(' ', '')).toContain(`${word}Lastcell`)
  })

  test('a <br> makes two lines in a cell', async ({ page }) => {
    const { pages } = await printBlocks(page, createTurn(1, createTable(8)))

    expect(pages.flat().join('\n')).toMatch(/red\nblue/)
  })

  test('a table of 24 columns keeps its last column', async ({ page }) => {
    const { text } = await printBlocks(page, createTurn(1, createTable(24)))

    expect(text.replaceAll(' ', '')).toContain('AlongersentenceinColumn24')
  })
})
