import { screen } from '@testing-library/react-native'

import { createServiceLoader } from '@/services/service-loader'

import { pressButton, renderRoutes } from '../support/render-app'
import { installFakeClock } from '../support/test-clock'
import { createTestDevice } from '../support/test-device'

/** A table that the initial migration also creates makes that migration throw halfway. */
async function renderFailedMigration() {
  installFakeClock()
  const device = createTestDevice()
  await device.connection.execute('CREATE TABLE threads (id TEXT)')
  await renderRoutes(createServiceLoader(device.dependencies))
  return device
}

test('a failed migration shows an error screen and not an empty list', async () => {
  await renderFailedMigration()

  expect(screen.getByText("Juxta couldn't open your data")).toBeOnTheScreen()
  expect(screen.queryByLabelText('Chats')).not.toBeOnTheScreen()
})

test('"Try again" starts the app once the cause is gone', async () => {
  const device = await renderFailedMigration()
  await device.connection.execute('DROP TABLE threads')

  await pressButton('Try again')

  expect(await screen.findByText('Bring your own keys')).toBeOnTheScreen()
})
