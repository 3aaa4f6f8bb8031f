import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import type { Fetch } from '@/providers/http/fetch'

/** Cycled, so that chunk boundaries fall inside lines and inside multi-byte characters. */
const CHUNK_SIZES = [1, 7, 64, 2, 509, 3, 4096]

function streamInChunks(bytes: Uint8Array): ReadableStream<Uint8Array> {
  let offset = 0
  let chunkIndex = 0
  return new ReadableStream({
    pull(controller) {
      if (offset >= bytes.length) return controller.close()
      const chunkSize = CHUNK_SIZES[chunkIndex++ % CHUNK_SIZES.length] ?? 1
      controller.enqueue(bytes.subarray(offset, offset + chunkSize))
      offset += chunkSize
    },
  })
}

function selectBodyFileName(requestIndex: number, url: string): string | null {
  if (requestIndex === 0) return 'response.body'
  const isSecondPage = requestIndex === 1 && /[?&](after_id|pageToken)=/.test(url)
  return isSecondPage ? 'response.page-2.body' : null
}

/** Returns a `fetch` that serves the bodies in `caseDirectory`, and 404 to any other request. */
export function createRecordedFetch(
  caseDirectory: string,
  recorded: { status: number; headers: Record<string, string> },
): Fetch {
  let requestCount = 0
  return async (url) => {
    const fileName = selectBodyFileName(requestCount++, url)
    const bodyPath = fileName && join(caseDirectory, fileName)
    if (!bodyPath || !existsSync(bodyPath)) {
      return { status: 404, headers: new Headers(), body: null }
    }
    return {
      status: recorded.status,
      headers: new Headers(recorded.headers),
      body: streamInChunks(readFileSync(bodyPath)),
    }
  }
}
