import type { Message } from './message'
import { assignRandomLabels, findExclusionReason } from './synthesis-sources'

function createReply(changes: Partial<Message>) {
  return { id: 'reply', attemptId: '1', status: 'done', text: 'Io', ...changes } as Message
}

afterEach(() => jest.restoreAllMocks())

test('each of the 6 orders of 3 labels takes an equal share of the random range', () => {
  const replies = ['a', 'b', 'c'].map((id) => createReply({ id }))
  const orders = [1 / 6, 3 / 6, 5 / 6].flatMap((first) =>
    [1 / 4, 3 / 4].map((second) => {
      jest.spyOn(Math, 'random').mockReturnValueOnce(first).mockReturnValueOnce(second)
      return assignRandomLabels(replies)
        .map(({ source }) => source.label)
        .join('')
    }),
  )

  expect(orders).toEqual(['ABC', 'ACB', 'BAC', 'BCA', 'CAB', 'CBA'])
})

test.each<[string | null, Partial<Message>]>([
  [null, {}],
  ['regenerated', { attemptId: '2' }],
  ['finished_later', { id: 'other' }],
  ['no_text', { id: 'other', text: '\n' }],
  ['pending', { id: 'other', status: 'streaming' }],
  ['unfinished', { id: 'other', status: 'stopped' }],
])('the exclusion reason is %s for %j', (expectedReason, changes) => {
  const sources = assignRandomLabels([createReply({})]).map(({ source }) => source)

  expect(findExclusionReason(createReply(changes), sources)).toBe(expectedReason)
})
