import type { SourceFiles } from '@/platform/source-files'

async function readBlob(uri: string): Promise<Blob> {
  // An image that is dragged from another page arrives as a remote URL.
  if (!/^(blob|data):/.test(uri)) throw new Error(`uri ${uri} is not a blob or data URI`)
  return (await fetch(uri)).blob()
}

/** A browser's picked file is a blob, which ends with the page. */
export const browserSourceFiles: SourceFiles = {
  getSize: async (uri) => (await readBlob(uri)).size,
  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  deleteCopy: async (uri) => URL.revokeObjectURL(uri),
  deleteAllCopies: async () => undefined,
}
