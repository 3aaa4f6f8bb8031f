import { deriveTitle, parseTitle } from './title'

const FAMILY_EMOJI = '👨‍👩‍👧'

describe('deriveTitle', () => {
  test('makes one line of a prompt that starts with blank lines', () => {
    expect(deriveTitle('\n\r\n  Plan a\ntrip\t now', [])).toBe('Plan a trip now')
  })

  test('keeps an emoji at character 60 whole', () => {
    const opening = 'x'.repeat(59) + FAMILY_EMOJI

    expect(deriveTitle(`${opening} and more`, [])).toBe(opening)
  })

  test('names a prompt that is only a photo', () => {
    expect(deriveTitle('', [{ kind: 'image', fileName: 'IMG_1.jpg' }])).toBe('Photo')
  })

  test('names a prompt that is only a document after the file', () => {
    expect(deriveTitle(' ', [{ kind: 'document', fileName: 'lease.pdf' }])).toBe('lease.pdf')
  })
})

describe('parseTitle', () => {
  test('counts an emoji sequence as one of the 80 characters', () => {
    expect(parseTitle(FAMILY_EMOJI.repeat(80))).toBe(FAMILY_EMOJI.repeat(80))
  })

  test('refuses 81 characters', () => {
    expect(() => parseTitle('x'.repeat(81))).toThrow('MAX_TITLE_LENGTH')
  })

  test('refuses a blank title', () => {
    expect(() => parseTitle(' \n')).toThrow('title is empty')
  })
})
