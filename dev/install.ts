import AsyncStorage from '@react-native-async-storage/async-storage'

import type { SqlConnection } from '@/platform/sql-connection'
import type { AppDependencies } from '@/services/app-dependencies'

import { seedSampleData } from './sample-data'

const SAMPLE_INSTALL_ID = 'sample'
const CURRENT_INSTALL_ITEM = 'dev.currentInstallId'
/** Browser tests set this item to choose an install without a server of their own. */
const REQUESTED_INSTALL_ITEM = 'dev.requestedInstallId'

async function dropAllTables(connection: SqlConnection): Promise<void> {
  const tables = await connection.query("SELECT name FROM sqlite_schema WHERE type = 'table'", [])
  await connection.execute('PRAGMA foreign_keys = OFF')
  for (const [name] of tables) await connection.execute(`DROP TABLE "${name}"`)
  await connection.execute('PRAGMA user_version = 0')
}

/**
 * Opens the database. If the server asks for another install than the stored one, it first erases
 * the data, and for the sample install adds test keys and conversations.
 */
export async function prepareInstall(dependencies: AppDependencies): Promise<SqlConnection> {
  const connection = await dependencies.openSqlConnection()
  const installId =
    (await AsyncStorage.getItem(REQUESTED_INSTALL_ITEM)) ??
    process.env.EXPO_PUBLIC_INSTALL_ID ??
    SAMPLE_INSTALL_ID
  if ((await AsyncStorage.getItem(CURRENT_INSTALL_ITEM)) === installId) return connection

  await dropAllTables(connection)
  const itemNames = await AsyncStorage.getAllKeys()
  await AsyncStorage.multiRemove(itemNames.filter((name) => name !== REQUESTED_INSTALL_ITEM))
  if (installId === SAMPLE_INSTALL_ID) {
    await seedSampleData({ ...dependencies, openSqlConnection: async () => connection })
  }
  await AsyncStorage.setItem(CURRENT_INSTALL_ITEM, installId)
  return connection
}
