import type { Page } from '@playwright/test'

import { clickButton } from './app'

export interface UploadedFile {
  name: string
  mimeType: string
  buffer: Buffer
}

interface ImageOptions {
  name: string
  width: number
  height: number
  /** A PNG has a transparent background. */
  mimeType?: 'image/jpeg' | 'image/png'
  hue?: number
}

/** Draws an image in the page, with a black square in its top left corner and black text. */
export async function drawImage(page: Page, options: ImageOptions): Promise<UploadedFile> {
  const { name, mimeType = 'image/jpeg' } = options
  const dataUrl = await page.evaluate(
    ({ width, height, mimeType, hue = 205 }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height })
      const context = canvas.getContext('2d')!
      if (mimeType === 'image/jpeg') {
        const gradient = context.createLinearGradient(0, 0, 0, height)
        gradient.addColorStop(0, `hsl(${hue} 65% 62%)`)
        gradient.addColorStop(1, `hsl(${hue + 60} 80% 88%)`)
        context.fillStyle = gradient
        context.fillRect(0, 0, width, height)
      }
      context.fillStyle = 'black'
      context.fillRect(0, 0, width / 8, height / 8)
      context.font = `${width / 8}px sans-serif`
      context.fillText('Total 42.00', width / 6, height / 2)
      return canvas.toDataURL(mimeType, 0.92)
    },
    { ...options, mimeType },
  )
  return { name, mimeType, buffer: Buffer.from(dataUrl.split(',')[1]!, 'base64') }
}

export function createDocument(name: string, content: string): UploadedFile {
  const mimeType = name.endsWith('.pdf') ? 'application/pdf' : 'text/plain'
  return { name, mimeType, buffer: Buffer.from(content) }
}

/** Chooses the files in the picker. Their import may still be running afterwards. */
export async function pickFiles(page: Page, picker: 'Photos' | 'Documents', files: UploadedFile[]) {
  await clickButton(page, 'Attach')
  const fileChooser = page.waitForEvent('filechooser')
  await clickButton(page, new RegExp(`^${picker},`))
  await (await fileChooser).setFiles(files)
}

export async function dispatchDragEvent(
  page: Page,
  type: 'dragenter' | 'drop',
  file: UploadedFile,
) {
  const dataTransfer = await page.evaluateHandle(
    async ({ name, mimeType, base64 }) => {
      const blob = await (await fetch(`data:${mimeType};base64,${base64}`)).blob()
      const transfer = new DataTransfer()
      transfer.items.add(new File([blob], name, { type: mimeType }))
      return transfer
    },
    { name: file.name, mimeType: file.mimeType, base64: file.buffer.toString('base64') },
  )
  await page.getByRole('textbox', { name: 'Prompt' }).dispatchEvent(type, { dataTransfer })
}
