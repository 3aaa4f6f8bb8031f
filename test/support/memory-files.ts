import type { FileStorage } from '@/platform/file-storage'

export function createMemoryFiles() {
  const files = new Map<string, Buffer>()

  function readFile(path: string) {
    const content = files.get(path)
    if (!content) throw new Error(`no file exists at path ${path}`)
    return content
  }

  function listPaths(directory: string) {
    return [...files.keys()].filter((path) => path.startsWith(`${directory}/`))
  }

  const fileStorage: FileStorage = {
    getUri: (path) => `file:///documents/${path}`,
    readBase64: async (path) => readFile(path).toString('base64'),
    readBytes: async (path) => new Uint8Array(readFile(path)),
    writeBase64: async (path, base64) => void files.set(path, Buffer.from(base64, 'base64')),
    writeBytes: async (path, bytes) => void files.set(path, Buffer.from(bytes)),
    async listDirectory(directory) {
      const names = listPaths(directory).map((path) =>
        path.slice(directory.length + 1).replace(/\/.*/, ''),
      )
      return [...new Set(names)]
    },
    deleteFile: async (path) => void files.delete(path),
    async deleteDirectory(directory) {
      for (const path of listPaths(directory)) files.delete(path)
    },
  }
  return { files, fileStorage }
}
