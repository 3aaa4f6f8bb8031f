import { Mutex } from 'async-mutex'
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'

import type { SqlConnection } from '@/platform/sql-connection'

import { applyMigrations, listMigrations } from './migration-runner'
import { runTransaction } from './transaction'

/** The query builder that repository functions take. It is valid only inside `read` or `write`. */
export type Session = SqliteRemoteDatabase

/** Serialises all access, because a transaction would absorb other statements on the connection. */
export interface Database {
  read<Result>(operation: (session: Session) => Promise<Result>): Promise<Result>
  /** Runs `operation` in one transaction. */
  write<Result>(operation: (session: Session) => Promise<Result>): Promise<Result>
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  // Foreign keys stay off during migrations, or rebuilding a table would cascade its deletes.
  await connection.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = OFF')
  await applyMigrations(connection, listMigrations())
  await connection.execute('PRAGMA foreign_keys = ON')

  const mutex = new Mutex()
  const session = drizzle(
    async (sql, parameters, method) => {
      const rows = await connection.query(sql, parameters)
      // For `get`, drizzle expects the one row itself, or undefined, as `rows`.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows }
    },
    undefined,
    { casing: 'snake_case' },
  )
  return {
    read: (operation) => mutex.runExclusive(() => operation(session)),
    write: (operation) =>
      mutex.runExclusive(() => runTransaction(connection, () => operation(session))),
  }
}
