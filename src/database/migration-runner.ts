import { RefusalError } from '@/domain/refusal-error'
import type { SqlConnection } from '@/platform/sql-connection'

import generated from './migrations/migrations'
import { runTransaction } from './transaction'

/** Returns the SQL scripts that `npm run migration` generated, oldest first. */
export function listMigrations(): string[] {
  return Object.values<string>(generated.migrations)
}

/** Applies the migrations past the database's `user_version`, all or none. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const rows = await connection.query('PRAGMA user_version', [])
  const version = Number(rows[0]?.[0])
  if (version === migrations.length) return
  if (version > migrations.length) {
    throw new RefusalError(
      `user_version ${version} exceeds the migration count ${migrations.length}`,
      'Your conversations were saved by a newer version of Juxta. Update the app to open them.',
    )
  }
  await runTransaction(connection, async () => {
    for (const migration of migrations.slice(version)) await connection.execute(migration)
    await connection.execute(`PRAGMA user_version = ${migrations.length}`)
  })
}
