import type { FileStorage } from '@/platform/file-storage'

export function createMemoryFiles() {
  const files = new Map<string, Buffer>()
  const fileStorage: FileStorage = {
    getUri: (path) => `file:///documents/${path}`,
    async readBase64(path) {
      const content = files.get(path)
      if (!content) throw new Error(`no file exists at path ${path}`)
      return content.toString('base64')
    },
    async writeBase64(path, base64) {
      const content = Buffer.from(base64, 'base64')
      files.set(path, content)
      return content.length
    },
    async deleteDirectory(directory) {
      for (const path of files.keys()) if (path.startsWith(`${directory}/`)) files.delete(path)
    },
  }
  return { files, fileStorage }
}
