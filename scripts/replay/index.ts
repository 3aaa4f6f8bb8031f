import { existsSync, readdirSync } from 'node:fs'
import { basename, dirname, join, resolve } from 'node:path'

import { replayCase } from './replay-case'

function findCaseNames(rootDirectory: string): string[] {
  if (!existsSync(rootDirectory)) return []
  return readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => basename(path) === 'case.json')
    .map((path) => dirname(path))
    .sort()
}

/** Prints the case's result on standard output, and returns the reasons for which it failed. */
async function printCase(rootDirectory: string, caseName: string): Promise<string[]> {
  try {
    const { result, differences } = await replayCase(join(rootDirectory, caseName))
    console.log(JSON.stringify({ case: caseName, ...result }))
    return differences
  } catch (error) {
    return [String(error)]
  }
}

/** Resolves to the exit code: 1 if a case differs from `expected`, 2 for a usage error. */
async function replayDirectory(directoryArgument: string | undefined): Promise<number> {
  if (!directoryArgument) {
    console.error('Usage: npm run --silent replay -- <directory>')
    return 2
  }
  // npm runs scripts in the project root, and records the caller's directory in INIT_CWD.
  const rootDirectory = resolve(process.env.INIT_CWD ?? '.', directoryArgument)
  const caseNames = findCaseNames(rootDirectory)
  if (caseNames.length === 0) {
    console.error(`No case.json found below ${rootDirectory}`)
    return 2
  }

  let failureCount = 0
  for (const caseName of caseNames) {
    const failures = await printCase(rootDirectory, caseName)
    for (const failure of failures) console.error(`${caseName}: ${failure}`)
    if (failures.length > 0) failureCount++
  }
  return failureCount > 0 ? 1 : 0
}

void replayDirectory(process.argv[2]).then((exitCode) => {
  process.exitCode = exitCode
})
