import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { advanceTime, pressButton, renderApp } from '../support/render-app'
import { addUsageRecords } from '../support/usage-records'

const mockReportEvaluation = jest.fn()
jest.mock('@pydantic/genai-prices', () => {
  mockReportEvaluation()
  return jest.requireActual('@pydantic/genai-prices')
})

test('evaluates the price library for Pricing, but not for Usage or Settings', async () => {
  await renderApp({ location: '/usage', prepare: (services) => addUsageRecords(services, [{}]) })
  expect(screen.getByLabelText('Estimated cost: $0.0100')).toBeOnTheScreen()
  act(() => router.navigate('/settings'))
  await advanceTime()
  expect(mockReportEvaluation).not.toHaveBeenCalled()

  await pressButton('Pricing')

  expect(mockReportEvaluation).toHaveBeenCalledTimes(1)
})
