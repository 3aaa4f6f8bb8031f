import type { ProviderId } from '@/domain/provider'

/** Decimal, the stricter reading of a limit that a provider states in "MB". */
const MEGABYTE = 1_000_000

/** A limit is `Infinity` where none is known. */
interface RequestLimits {
  /** Images in one request, history included. */
  maxImageCount: number
  /** Raw bytes of one image file, before base64 encoding. */
  maxImageBytes: number
  /** Bytes of the request body as sent, in which a file is base64: 4/3 of its raw size. */
  maxRequestBytes: number
}

export const REQUEST_LIMITS: Record<ProviderId, RequestLimits> = {
  openai: { maxImageCount: Infinity, maxImageBytes: 20 * MEGABYTE, maxRequestBytes: 50 * MEGABYTE },
  // Above 20 images Anthropic accepts only 2,000 px, and stored images have up to 2,048 px.
  anthropic: { maxImageCount: 20, maxImageBytes: 7.5 * MEGABYTE, maxRequestBytes: 32 * MEGABYTE },
  google: { maxImageCount: Infinity, maxImageBytes: 15 * MEGABYTE, maxRequestBytes: 20 * MEGABYTE },
  xai: { maxImageCount: Infinity, maxImageBytes: 10 * 2 ** 20, maxRequestBytes: Infinity },
  groq: { maxImageCount: 3, maxImageBytes: 3 * MEGABYTE, maxRequestBytes: 4 * MEGABYTE },
}
