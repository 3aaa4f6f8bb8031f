import { createExportFileName } from './export-file-name'

const exportedAt = new Date(2027, 0, 10, 23, 30).getTime()

function createName(title: string, qualifier: string | null = null) {
  return createExportFileName({ title, qualifier, exportedAt }, 'pdf')
}

test.each([
  ['Moons of Jupiter', 'Moons of Jupiter 2027-01-10.pdf'],
  ['a/b: <script>"x"?', 'a b script x 2027-01-10.pdf'],
  ['木星の衛星 🪐', '木星の衛星 🪐 2027-01-10.pdf'],
  ['Why is rows[0] empty', 'Why is rows 0 empty 2027-01-10.pdf'],
  ['../.env', 'env 2027-01-10.pdf'],
  ['a\u0000b\u202ec\ud83d', 'a b c 2027-01-10.pdf'],
  ['???', 'Conversation 2027-01-10.pdf'],
])('names the title %j as %j', (title, expected) => {
  expect(createName(title)).toBe(expected)
})

test('puts the qualifier between the title and the date', () => {
  expect(createName('Moons', 'Synthesis')).toBe('Moons - Synthesis 2027-01-10.pdf')
})

test.each(['木', '한', '👨‍👩‍👧‍👦'])(
  'cuts 80 times %s to whole characters within 255 bytes',
  (character) => {
    const name = createName(character.repeat(80), 'Synthesis')

    expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThanOrEqual(255)
    expect(name).toMatch(new RegExp(`^(${character})+ - Synthesis 2027-01-10\\.pdf$`, 'u'))
  },
)
