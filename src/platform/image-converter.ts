import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator'
import { Image, Platform } from 'react-native'

import type { ImageSize } from '@/domain/attachment'

import type { SourceFile } from './file-picker'
import { flattenOnWhite } from './image-flattener'
import type { SourceFiles } from './source-files'

const JPEG_QUALITY = 0.8
const OPAQUE_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif']

export interface ConvertedImage extends ImageSize {
  base64: string
}

export interface ImageConverter {
  /**
   * Resolves to an upright JPEG without transparency or metadata, whose longest side is at most
   * `maxDimension`. It never upscales. Calls must not overlap.
   */
  convertToJpeg(source: SourceFile, maxDimension: number): Promise<ConvertedImage>
  measureImage(uri: string): Promise<ImageSize>
}

/** Decodes `source` upright. The caller releases the result. */
async function renderImage(source: string | ImageRef, size?: ImageSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source)
  try {
    if (size) context.resize(size)
    return await context.renderAsync()
  } finally {
    context.release()
  }
}

async function renderWithinDimension(uri: string, maxDimension: number): Promise<ImageRef> {
  const original = await renderImage(uri)
  const scale = maxDimension / Math.max(original.width, original.height)
  if (scale >= 1) return original
  try {
    return await renderImage(original, {
      width: Math.max(1, Math.round(original.width * scale)),
      height: Math.max(1, Math.round(original.height * scale)),
    })
  } finally {
    original.release()
  }
}

/** iOS's JPEG encoder draws over white by itself. Others turn transparent pixels black. */
function needsFlattening({ mimeType = '' }: SourceFile): boolean {
  return Platform.OS !== 'ios' && !OPAQUE_MIME_TYPES.includes(mimeType)
}

export function createImageConverter(sourceFiles: SourceFiles): ImageConverter {
  /** Encodes only the pixels of `image`, and releases it. */
  async function encodeImage(image: ImageRef, format: SaveFormat): Promise<ConvertedImage> {
    try {
      const options = { format, compress: JPEG_QUALITY, base64: true }
      const { uri, width, height, base64 = '' } = await image.saveAsync(options)
      await sourceFiles.deleteCopy(uri)
      return { width, height, base64 }
    } finally {
      image.release()
    }
  }

  return {
    async convertToJpeg(source, maxDimension) {
      const image = await renderWithinDimension(source.uri, maxDimension)
      if (!needsFlattening(source)) return encodeImage(image, SaveFormat.JPEG)
      const { base64, ...size } = await encodeImage(image, SaveFormat.PNG)
      return encodeImage(await renderImage(await flattenOnWhite(base64, size)), SaveFormat.JPEG)
    },
    measureImage: (uri) =>
      new Promise((resolve, reject) =>
        Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
      ),
  }
}
