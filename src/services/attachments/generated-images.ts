import type { Attachment } from '@/domain/attachment'
import type { ImagePart } from '@/providers/chat-provider'
import { formatDataUrl } from '@/providers/request-content'

import type { Services } from '../services'
import { countDecodedBytes, reserveFile } from './attachment-files'

const EXTENSIONS: Record<string, string> = { 'image/jpeg': 'jpg', 'image/webp': 'webp' }
const UNKNOWN_SIZE = { width: null, height: null }

/** A received image and the attachment that it becomes once its file is written. */
export interface GeneratedImage {
  attachment: Attachment
  part: ImagePart
}

/** The bytes stay as received, because a follow-up replays them with their signature. */
export async function prepareGeneratedImage(
  services: Services,
  conversationId: string,
  part: ImagePart,
): Promise<GeneratedImage> {
  const extension = EXTENSIONS[part.mimeType] ?? 'png'
  const size = await services.dependencies.imageConverter
    .measureImage(formatDataUrl(part))
    .catch(() => UNKNOWN_SIZE)
  const attachment: Attachment = {
    ...reserveFile(services, conversationId, extension),
    ...size,
    kind: 'generatedImage',
    fileName: `Generated image.${extension}`,
    mimeType: part.mimeType,
    bytes: countDecodedBytes(part.base64),
    signature: part.signature ?? null,
  }
  return { attachment, part }
}

export async function writeGeneratedImages(
  { dependencies }: Services,
  images: readonly GeneratedImage[],
): Promise<void> {
  for (const { attachment, part } of images) {
    await dependencies.fileStorage.writeBase64(attachment.localPath, part.base64)
  }
}

/** Returns each image's data URI, keyed by attachment id. */
export function mapDataUris(images: readonly GeneratedImage[]): Record<string, string> {
  return Object.fromEntries(
    images.map(({ attachment, part }) => [attachment.id, formatDataUrl(part)]),
  )
}
