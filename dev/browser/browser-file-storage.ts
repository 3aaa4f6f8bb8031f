import { fromBase64, toBase64 } from '@exodus/bytes/base64.js'

import type { FileStorage } from '@/platform/file-storage'

const CACHE_NAME = 'documents'

/** The base64 content of each path. `getUri` is synchronous, so the cache is mirrored here. */
const files = new Map<string, string>()

export async function loadBrowserFiles(): Promise<void> {
  const cache = await caches.open(CACHE_NAME)
  for (const request of await cache.keys()) {
    const response = await cache.match(request)
    if (response) files.set(new URL(request.url).pathname.slice(1), await response.text())
  }
}

function listPaths(directory: string): string[] {
  return [...files.keys()].filter((path) => path.startsWith(`${directory}/`))
}

async function readBase64(path: string): Promise<string> {
  const base64 = files.get(path)
  if (base64 === undefined) throw new Error(`no file exists at path ${path}`)
  return base64
}

async function writeBase64(path: string, base64: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME)
  await cache.put(`/${path}`, new Response(base64))
  files.set(path, base64)
}

async function deleteFile(path: string): Promise<void> {
  files.delete(path)
  const cache = await caches.open(CACHE_NAME)
  await cache.delete(`/${path}`)
}

export const browserFileStorage: FileStorage = {
  getUri: (path) => `data:image/jpeg;base64,${files.get(path) ?? ''}`,
  readBase64,
  readBytes: async (path) => fromBase64(await readBase64(path)),
  writeBase64,
  writeBytes: (path, bytes) => writeBase64(path, toBase64(bytes)),
  async listDirectory(directory) {
    const names = listPaths(directory).map((path) =>
      path.slice(directory.length + 1).replace(/\/.*/, ''),
    )
    return [...new Set(names)]
  },
  deleteFile,
  async deleteDirectory(directory) {
    await Promise.all(listPaths(directory).map(deleteFile))
  },
}
