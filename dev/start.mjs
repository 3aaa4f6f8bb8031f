// Starts the development entry. `--empty` makes it a fresh install; other arguments go to Expo.
import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli')
const projectDirectory = fileURLToPath(new URL('.', import.meta.url))
const commandArguments = process.argv.slice(2)
const expoArguments = commandArguments.filter((argument) => argument !== '--empty')

const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without a terminal nobody can open React Native DevTools, so its download is skipped.
  ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
  EXPO_PUBLIC_INSTALL_ID: commandArguments.includes('--empty') ? `empty-${Date.now()}` : 'sample',
}

const expo = spawn(process.execPath, [expoCliPath, 'start', projectDirectory, ...expoArguments], {
  env,
  stdio: 'inherit',
})
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal))
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0))
