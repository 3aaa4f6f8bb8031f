import { openTestConnection } from '../../test/support/sqlite-connection'
import { applyMigrations } from './migration-runner'

const CREATE_NOTES = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('kept')"

async function openMigratedConnection() {
  const connection = openTestConnection()
  await applyMigrations(connection, [CREATE_NOTES])
  return connection
}

test('applies only the migrations that the database lacks', async () => {
  const connection = await openMigratedConnection()

  await applyMigrations(connection, [CREATE_NOTES, "INSERT INTO notes VALUES ('added')"])

  expect(await connection.query('SELECT body FROM notes', [])).toEqual([['kept'], ['added']])
})

test('rolls back a migration that throws halfway', async () => {
  const connection = await openMigratedConnection()

  const migration = applyMigrations(connection, [CREATE_NOTES, 'DELETE FROM notes; NOT SQL'])

  await expect(migration).rejects.toMatchObject({ code: 'SQLITE_ERROR' })
  expect(await connection.query('SELECT body FROM notes', [])).toEqual([['kept']])
  expect(await connection.query('PRAGMA user_version', [])).toEqual([[1]])
})

test('refuses a database of a newer release', async () => {
  const connection = await openMigratedConnection()

  await expect(applyMigrations(connection, [])).rejects.toThrow('user_version 1 exceeds')
})
