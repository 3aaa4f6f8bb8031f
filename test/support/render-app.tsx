import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'

import { AppRoot } from '@/features/shell/app-root'
import type { Services } from '@/services/services'

import { type StartOptions, startServices } from './test-services'

/** Advances the fake clock and lets React show the result. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Renders the real routes. `loadServices` is what `registerApp` hands to `AppRoot`. */
export async function renderRoutes(loadServices: () => Promise<Services>, location = '/') {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync'
  render(
    <AppRoot loadServices={loadServices}>
      <ExpoRoot context={getMockContext('./src/app')} location={location} />
    </AppRoot>,
  )
  await advanceTime()
  await advanceTime()
}

interface AppOptions extends StartOptions {
  /** Runs before the first render. If it returns a path, the app opens there. */
  prepare?(services: Services): Promise<string | void>
  location?: string
}

/** Launches the app on real SQLite, with the fake adapter and the fake clock. */
export async function renderApp({ prepare, location, ...options }: AppOptions = {}) {
  const app = await startServices(options)
  const preparedLocation = await prepare?.(app.services)
  await renderRoutes(async () => app.services, preparedLocation ?? location)
  return app
}

type Element = ReturnType<typeof screen.getByText>

/** Presses an element, or the button with that accessible name. */
export async function pressButton(target: string | RegExp | Element) {
  const isName = typeof target === 'string' || target instanceof RegExp
  fireEvent.press(isName ? screen.getByRole('button', { name: target }) : target)
  await advanceTime()
}

export async function typeText(fieldLabel: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text)
  await advanceTime()
}
