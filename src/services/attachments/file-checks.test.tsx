import { decodeTextFile } from './file-checks'

const TEXT = 'Größe 木'

// This file runs under a phone preset, whose TextDecoder is Expo's and reads only UTF-8.
test.each(['utf8', 'utf16le'] as const)("decodes %s with a phone's globals", async (encoding) => {
  const bytes = Uint8Array.from(Buffer.from(`\uFEFF${TEXT}`, encoding))
  // A phone has no Buffer. With one, the library would take the TextDecoder for Node's.
  const bufferDescriptor = Object.getOwnPropertyDescriptor(globalThis, 'Buffer')!
  Reflect.deleteProperty(globalThis, 'Buffer')

  const text = await decodeTextFile(bytes).finally(() =>
    Object.defineProperty(globalThis, 'Buffer', bufferDescriptor),
  )

  expect(text).toBe(TEXT)
})
