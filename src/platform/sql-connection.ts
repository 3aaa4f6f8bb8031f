import { openDatabaseAsync } from 'expo-sqlite'

export type SqlValue = string | number | null

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>
  /** Runs one statement and resolves to its rows, each an array of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<unknown[][]>
}

export async function openSqlConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName)
  return {
    execute: (sql) => database.execAsync(sql),
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql)
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters)
        return await result.getAllAsync()
      } finally {
        await statement.finalizeAsync()
      }
    },
  }
}
