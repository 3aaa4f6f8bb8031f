import Database from 'libsql'

import type { SqlConnection } from '@/platform/sql-connection'

/** Opens real SQLite, in memory unless `filePath` is given. */
export function openTestConnection(filePath = ':memory:'): SqlConnection {
  const database = new Database(filePath)
  return {
    async execute(sql) {
      database.exec(sql)
    },
    async query(sql, parameters) {
      const statement = database.prepare(sql)
      if (statement.columns().length > 0) return statement.raw(true).all(parameters) as unknown[][]
      statement.run(parameters)
      return []
    },
  }
}
