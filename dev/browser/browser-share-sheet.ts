import type { ShareSheet } from '@/platform/share-sheet'

function downloadFile(uri: string, fileName: string): void {
  const link = document.createElement('a')
  link.href = uri
  link.download = fileName
  link.click()
}

/** Sharing becomes a download. */
export const browserShareSheet: ShareSheet = {
  shareText: async (text) => downloadFile(URL.createObjectURL(new Blob([text])), 'shared.txt'),
  shareFile: async ({ uri }) => downloadFile(uri, decodeURIComponent(new URL(uri).hash.slice(1))),
}
