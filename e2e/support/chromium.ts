import { existsSync } from 'node:fs'
import path from 'node:path'

function findChromium() {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    )
    .find(existsSync)
  if (!executablePath) throw new Error('PATH has no chromium: install it or set CHROMIUM_PATH')
  return executablePath
}

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
}
