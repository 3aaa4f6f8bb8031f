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

export const browserFileStorage: FileStorage = {
  getUri: (path) => `data:image/jpeg;base64,${files.get(path) ?? ''}`,
  async readBase64(path) {
    const base64 = files.get(path)
    if (base64 === undefined) throw new Error(`no file exists at path ${path}`)
    return base64
  },
  async writeBase64(path, base64) {
    const cache = await caches.open(CACHE_NAME)
    await cache.put(`/${path}`, new Response(base64))
    files.set(path, base64)
    return atob(base64).length
  },
  async deleteDirectory(directory) {
    const cache = await caches.open(CACHE_NAME)
    for (const path of [...files.keys()].filter((name) => name.startsWith(`${directory}/`))) {
      await cache.delete(`/${path}`)
      files.delete(path)
    }
  },
}
