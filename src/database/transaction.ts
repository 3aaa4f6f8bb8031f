import type { SqlConnection } from '@/platform/sql-connection'

export async function runTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE')
  try {
    const result = await operation()
    await connection.execute('COMMIT')
    return result
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK's own error would hide the cause.
    await connection.execute('ROLLBACK').catch(() => undefined)
    throw error
  }
}
