import { fireEvent, render, screen } from '@testing-library/react-native'
import { Linking, ScrollView, Text } from 'react-native'

import { fontFamilies, lightTheme } from '@/theme/tokens'

import { Markdown } from './markdown'

/** Jest compiles the highlighter and the typesetter when a test first uses them. */
const LIBRARY_LOAD = { timeout: 60_000 }

function renderFinished(text: string) {
  render(<Markdown text={text} isStreaming={false} />)
}

/** React gives a component new props only when its parent renders again. */
function getTextProps(): unknown[] {
  return screen.UNSAFE_getAllByType(Text).map((text) => text.props)
}

test('sets bold next to CJK punctuation in the semibold family', () => {
  renderFinished('这是**「要点」**之一。')

  expect(screen.getByText('「要点」')).toHaveStyle({ fontFamily: fontFamilies.semibold })
})

test('sets an Arabic paragraph right to left', () => {
  renderFinished('مرحبا بالعالم')

  expect(screen.getByText('مرحبا بالعالم')).toHaveStyle({
    textAlign: 'right',
    writingDirection: 'rtl',
  })
})

test('numbers a list from its first number', () => {
  renderFinished('9. a\n9. b')

  expect(screen.getByText('10.')).toBeOnTheScreen()
})

test('labels the state of each task', () => {
  renderFinished('- [x] a\n- [ ] b')

  expect(screen.getAllByRole('img').map((box) => box.props['aria-label'])).toEqual([
    'Done',
    'Not done',
  ])
})

test('scrolls a table of 8 columns by itself, with two lines in a cell', () => {
  renderFinished(`${'|Column'.repeat(8)}|\n${'|-'.repeat(8)}|\n|red<br>blue|`)

  expect(screen.UNSAFE_getByType(ScrollView).props).toMatchObject({
    horizontal: true,
    nestedScrollEnabled: true,
  })
  expect(screen.getAllByText('Column')).toHaveLength(8)
  expect(screen.getByText('red\nblue', { normalizer: (text) => text })).toBeOnTheScreen()
})

test('opens an https link', () => {
  renderFinished('[docs](https://example.com)')
  jest.mocked(Linking.openURL).mockResolvedValue(true)

  fireEvent.press(screen.getByRole('link', { name: 'docs' }))

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com')
})

test('offers no link for a fragment or another scheme', () => {
  renderFinished('[a](#B) [b](tel:123)')

  expect(screen.queryByRole('link')).toBeNull()
})

test('shares the text of a code block', () => {
  const onShareCode = jest.fn()
  render(<Markdown text={'```\na\nb\n```'} isStreaming={false} onShareCode={onShareCode} />)

  fireEvent.press(screen.getByRole('button', { name: 'Share code' }))

  expect(onShareCode).toHaveBeenCalledWith('a\nb')
})

test('colours keywords once the highlighter has loaded', async () => {
  renderFinished('```sql\nSELECT name\n```')

  expect(await screen.findByText('SELECT', {}, LIBRARY_LOAD)).toHaveStyle({
    color: lightTheme.colors.info,
  })
})

test('draws one formula beside two prices', async () => {
  renderFinished('Plans cost $8 or $25; area is $r^2$.')

  expect(await screen.findByRole('img', { name: 'r^2' }, LIBRARY_LOAD)).toBeOnTheScreen()
  expect(screen.getByText(/^Plans cost \$8 or \$25; area is/)).toBeOnTheScreen()
})

test('shows invalid TeX as its source', async () => {
  renderFinished(String.raw`\[\frac{1\]`)

  expect(await screen.findByText(String.raw`\frac{1`, {}, LIBRARY_LOAD)).toBeOnTheScreen()
})

test('shows the cursor only while streaming', () => {
  render(<Markdown text="- a" isStreaming cursorColor="teal" />)
  expect(screen.getByTestId('markdown-cursor')).toBeOnTheScreen()

  screen.update(<Markdown text="- a" isStreaming={false} cursorColor="teal" />)
  expect(screen.queryByTestId('markdown-cursor')).toBeNull()
})

test('marks a passage across styles', () => {
  render(<Markdown text="A **café** opens early" isStreaming={false} highlight="CAFE opens" />)

  expect(screen.getAllByTestId('markdown-highlight').map((mark) => mark.props.children)).toEqual([
    'café',
    ' opens',
  ])
})

test.each([
  ['paragraph', 'a\n\nneedle'],
  ['table row', '|h|\n|-|\n|needle|'],
  ['code block', '```\nneedle\n```'],
])('reports the layout of the %s that holds the passage', (_name, text) => {
  const onLayout = jest.fn()
  render(
    <Markdown text={text} isStreaming={false} highlight="needle" onHighlightLayout={onLayout} />,
  )

  fireEvent(screen.getByTestId('markdown-passage-anchor'), 'layout')

  expect(onLayout).toHaveBeenCalledTimes(1)
})

test.each([
  ['blocks', '', 'text\n\n'],
  ['list items', '', '- text\n'],
  ['table rows', '|h|\n|-|\n', '|text|\n'],
])('renders only the tail of 100 %s again', (_name, opening, part) => {
  const text = opening + part.repeat(100)
  render(<Markdown text={text} isStreaming onShareCode={() => {}} />)
  const previousProps = new Set(getTextProps())

  screen.update(<Markdown text={text + part} isStreaming onShareCode={() => {}} />)

  expect(getTextProps().filter((props) => !previousProps.has(props)).length).toBeLessThanOrEqual(4)
})

test('reveals an answer of the maximum length a page at a time', () => {
  renderFinished(`${'a'.repeat(70_000)}\n\nsecond page\n\n`.padEnd(2_000_000, 'b'))
  expect(screen.queryByText('second page')).toBeNull()

  fireEvent.press(screen.getByRole('button', { name: 'Show more' }))

  expect(screen.getByText('second page')).toBeOnTheScreen()
})
