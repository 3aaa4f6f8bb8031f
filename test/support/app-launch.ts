import type { SqlConnection } from '@/platform/sql-connection'
import { createServices } from '@/services/create-services'
import { stopTasks } from '@/services/tasks'

import type { TestDevice } from './test-device'

/** Starts the services on `device`. `terminateApp` ends them as the system would: with no last write. */
export async function launchServices(device: TestDevice) {
  const connection = await device.dependencies.openSqlConnection()
  let isTerminated = false

  function getConnection() {
    if (isTerminated) throw new Error('this launch was terminated')
    return connection
  }
  const revocableConnection: SqlConnection = {
    execute: async (sql) => getConnection().execute(sql),
    query: async (sql, parameters) => getConnection().query(sql, parameters),
  }
  const services = await createServices({
    ...device.dependencies,
    openSqlConnection: async () => revocableConnection,
  })

  async function terminateApp() {
    isTerminated = true
    device.clearListeners()
    await stopTasks(services, () => true)
    // SQLite discards the open transaction of a process that dies. Usually none is open.
    await connection.execute('ROLLBACK').catch(() => undefined)
  }
  return { services, terminateApp, isTerminated: () => isTerminated }
}
