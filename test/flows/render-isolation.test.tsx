import { screen } from '@testing-library/react-native'

import { advanceTime } from '../support/render-app'
import { getColumn, renderManualConversation, submitText } from '../support/render-conversation'

type Element = ReturnType<typeof screen.getByText>

/** A component that renders again creates new props for its children. Returns a count of those. */
function watchRenders(root: Element) {
  const listProps = () => root.findAll(() => true).map((element: Element) => element.props)
  const initialProps = new Set(listProps())
  return () => listProps().filter((props: unknown) => !initialProps.has(props)).length
}

async function startSecondTurn() {
  const conversation = await renderManualConversation('compare')
  await submitText('First')
  for (const providerId of ['openai', 'anthropic'] as const) {
    await conversation.emitText(providerId, 'A finished answer')
    await conversation.finishReply(providerId)
  }
  await submitText('Second')
  return conversation
}

async function streamIntoOpenAiColumn({ emitText }: Awaited<ReturnType<typeof startSecondTurn>>) {
  await emitText('openai', 'Io, ')
  await emitText('openai', 'Europa')
  await advanceTime(1000)
  expect(getColumn('openai').getByText(/Io, Europa/)).toBeOnTheScreen()
}

test('streaming into one column renders no other column again', async () => {
  const conversation = await startSecondTurn()
  const countRenders = watchRenders(screen.getByTestId('column-anthropic'))

  await streamIntoOpenAiColumn(conversation)

  expect(countRenders()).toBe(0)
})

test('streaming renders no finished message of its own column again', async () => {
  const conversation = await startSecondTurn()
  const countRenders = watchRenders(getColumn('openai').getAllByTestId('exchange')[0]!)

  await streamIntoOpenAiColumn(conversation)

  expect(countRenders()).toBe(0)
})
