import { render, screen } from '@testing-library/react-native'

import { RenderBoundary } from './render-boundary'

function FailingContent(): never {
  throw new Error('the content failed to render')
}

test('shows the text unformatted if its content throws', () => {
  // React reports each caught render error.
  jest.spyOn(console, 'error').mockImplementation(() => undefined)

  render(
    <RenderBoundary text="**Io**">
      <FailingContent />
    </RenderBoundary>,
  )

  expect(screen.getByText('**Io**')).toBeOnTheScreen()
})
