// Exports the production entry's Hermes bundles, and fails if one holds development code.
import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = 'dist'
const PLATFORMS = ['ios', 'android']
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|bench)\//

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform])
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformArguments,
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, stdio: 'inherit' },
  )
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform)
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'))
  if (!bundleName) throw new Error(`${directory} holds no Hermes bundle`)
  const bundlePath = path.join(directory, bundleName)

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
  if (!sources.includes('/src/register-app.tsx')) {
    throw new Error(`the sources of ${bundlePath}.map are not relative to the repository root`)
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source))
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} holds development code: ${developmentSources.join(', ')}`)
  }
  const megabytes = (statSync(bundlePath).size / 1024 / 1024).toFixed(1)
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, none from dev/`)
}

exportBundles()
PLATFORMS.forEach(checkBundle)
