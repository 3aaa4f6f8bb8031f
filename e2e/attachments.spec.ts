import { expect, type Page, test } from '@playwright/test'

import { MAX_STORED_IMAGE_BYTES } from '@/domain/limits'

import { encodeStream } from '../test/support/wire-formats'
import {
  clickButton,
  getButton,
  openApp,
  sendPrompt,
  setTestKey,
  startConversation,
} from './support/app'
import { dispatchDragEvent, drawImage, pickFiles, type UploadedFile } from './support/attachments'
import { VIEWPORTS } from './support/screenshots'

const JPEG_BASE64_PREFIX = '/9j/'
const LOCATION_MARKER = 'Lisbon 38.7223N 9.1393W'

/** Inserts an EXIF segment with `orientation`, followed by text that stands for location data. */
function addExif(file: UploadedFile, orientation: number): UploadedFile {
  const tiffHeader = '4d4d002a00000008'
  const orientationDirectory = `0001011200030000000100${String(orientation).padStart(2, '0')}000000000000`
  const payload = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiffHeader + orientationDirectory, 'hex'),
    Buffer.from(LOCATION_MARKER),
  ])
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, payload.length + 2])
  const { buffer } = file
  return {
    ...file,
    buffer: Buffer.concat([buffer.subarray(0, 2), segmentHeader, payload, buffer.subarray(2)]),
  }
}

/** Attaches the photo and returns the base64 of the one file in the browser's file storage. */
async function attachPhoto(page: Page, file: UploadedFile) {
  await pickFiles(page, 'Photos', [file])
  await getButton(page, `View ${file.name}`).waitFor({ timeout: 90_000 })
  return page.evaluate(async () => {
    const [response] = await (await caches.open('documents')).matchAll()
    return response!.text()
  })
}

/** Returns the JPEG's size, and the darkest channel near each corner, from 0 to 255. */
function inspectJpeg(page: Page, base64: string) {
  return page.evaluate(async (content) => {
    const blob = await (await fetch(`data:image/jpeg;base64,${content}`)).blob()
    const bitmap = await createImageBitmap(blob)
    const { width, height } = bitmap
    const context = new OffscreenCanvas(width, height).getContext('2d')!
    context.drawImage(bitmap, 0, 0)
    const [topLeft, topRight, bottomRight] = [
      [4, 4],
      [width - 4, 4],
      [width - 1, height - 1],
    ].map(([x, y]) => Math.min(...context.getImageData(x!, y!, 1, 1).data))
    return { width, height, topLeft, topRight, bottomRight }
  }, base64)
}

test.beforeEach(async ({ page }) => {
  await openApp(page)
  await startConversation(page, 'Single')
})

test('a 12 MP photo is stored as a JPEG of 2048 px, and the request carries it', async ({
  page,
}) => {
  const reply = { deltas: ['The total is 42.00.'], inputTokens: 900, outputTokens: 8 }
  await page.route('https://api.openai.com/**', (route) =>
    route.fulfill({
      contentType: 'text/event-stream',
      body: encodeStream('openai', reply).join(''),
    }),
  )
  await setTestKey(page, 'openai', 'sk-intercepted')
  const photo = await drawImage(page, { name: 'receipt.jpg', width: 4032, height: 3024 })

  const stored = await attachPhoto(page, photo)
  const request = page.waitForRequest('https://api.openai.com/v1/responses')
  await sendPrompt(page, 'What is the total?')

  expect(stored.startsWith(JPEG_BASE64_PREFIX)).toBe(true)
  expect(Buffer.byteLength(stored, 'base64')).toBeLessThanOrEqual(MAX_STORED_IMAGE_BYTES)
  expect(await inspectJpeg(page, stored)).toMatchObject({ width: 2048, height: 1536 })
  expect((await request).postData()).toContain(`data:image/jpeg;base64,${stored}`)
  await expect(page.getByText('The total is 42.00.')).toBeVisible()
})

test('a photo with EXIF orientation 6 is stored upright', async ({ page }) => {
  const photo = await drawImage(page, { name: 'portrait.jpg', width: 4000, height: 3000 })

  const image = await inspectJpeg(page, await attachPhoto(page, addExif(photo, 6)))

  expect(image).toMatchObject({ width: 1536, height: 2048 })
  expect(image.topRight).toBeLessThan(20)
})

test("a photo's metadata is not stored", async ({ page }) => {
  const photo = await drawImage(page, { name: 'located.jpg', width: 300, height: 200 })

  const stored = Buffer.from(await attachPhoto(page, addExif(photo, 1)), 'base64')

  expect(stored.includes(LOCATION_MARKER)).toBe(false)
})

test('a photo of 300 × 200 keeps its size', async ({ page }) => {
  const photo = await drawImage(page, { name: 'small.jpg', width: 300, height: 200 })

  const image = await inspectJpeg(page, await attachPhoto(page, photo))

  expect(image).toMatchObject({ width: 300, height: 200 })
})

test('black on a transparent PNG becomes black on white', async ({ page }) => {
  const png = await drawImage(page, {
    name: 'note.png',
    width: 801,
    height: 601,
    mimeType: 'image/png',
  })

  const stored = await attachPhoto(page, png)
  const image = await inspectJpeg(page, stored)

  expect(stored.startsWith(JPEG_BASE64_PREFIX)).toBe(true)
  expect(image).toMatchObject({ width: 801, height: 601, topRight: 255, bottomRight: 255 })
  expect(image.topLeft).toBeLessThan(20)
})

test('a damaged image is refused by name', async ({ page }) => {
  const file = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') }

  await pickFiles(page, 'Photos', [file])

  await expect(page.getByText(/“broken.jpg” wasn't attached. This image couldn't/)).toBeVisible()
})

test.describe('on a tablet', () => {
  test.use({ viewport: VIEWPORTS.tablet })

  test('a dragged image shows the drop target and is attached on release', async ({ page }) => {
    const photo = await drawImage(page, { name: 'dropped.jpg', width: 300, height: 200 })

    await dispatchDragEvent(page, 'dragenter', photo)
    await expect(page.getByText('Drop to attach')).toBeVisible()
    await dispatchDragEvent(page, 'drop', photo)

    await expect(getButton(page, 'View dropped.jpg')).toBeVisible()
    await expect(page.getByText('Drop to attach')).toBeHidden()
  })
})

test('a double tap in the viewer zooms the image', async ({ page }) => {
  await attachPhoto(page, await drawImage(page, { name: 'map.jpg', width: 600, height: 400 }))
  await clickButton(page, 'View map.jpg')
  const image = page.getByRole('dialog').getByRole('img', { name: 'map.jpg' })

  await image.dblclick({ force: true, delay: 40 })

  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(900)
})
