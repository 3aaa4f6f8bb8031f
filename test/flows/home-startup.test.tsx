import { screen } from '@testing-library/react-native'

import { renderApp } from '../support/render-app'
import { storeConversations } from '../support/stored-conversations'

const mockLoadedLibraries: string[] = []

function mockRecordLoad(moduleName: string) {
  mockLoadedLibraries.push(moduleName)
  return jest.requireActual(moduleName)
}

jest.mock('@pydantic/genai-prices', () => mockRecordLoad('@pydantic/genai-prices'))
jest.mock('mathjax-full/js/mathjax', () => mockRecordLoad('mathjax-full/js/mathjax'))
jest.mock('refractor/core', () => mockRecordLoad('refractor/core'))

test('shows Home without loading the price, math or highlighter library', async () => {
  await renderApp({
    prepare: async (services) => void (await storeConversations(services, [{ title: 'Lisbon' }])),
  })

  expect(screen.getByText('Lisbon')).toBeOnTheScreen()
  expect(mockLoadedLibraries).toEqual([])
})
