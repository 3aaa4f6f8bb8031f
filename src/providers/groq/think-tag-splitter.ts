import type { EmitEvent } from '../http/event-stream'

const OPENING_TAG = '<think>'
const CLOSING_TAG = '</think>'

/** Returns the length of the longest suffix of `text` that could begin `CLOSING_TAG`. */
function measurePartialClosingTag(text: string): number {
  const tagIndex = text.lastIndexOf('<')
  return tagIndex >= 0 && CLOSING_TAG.startsWith(text.slice(tagIndex)) ? text.length - tagIndex : 0
}

/** Emits a leading `<think>` block as reasoning and the rest as text. A tag may span deltas. */
export class ThinkTagSplitter {
  private state: 'start' | 'reasoning' | 'afterReasoning' | 'answer' = 'start'
  /** Content that cannot be classified until more arrives. */
  private pendingText = ''

  constructor(private readonly emit: EmitEvent) {}

  pushDelta(delta: string): void {
    const text = this.pendingText + delta
    this.pendingText = ''
    switch (this.state) {
      case 'answer':
        return this.emitText('text', text)
      case 'start':
        return this.splitStart(text)
      case 'reasoning':
        return this.splitReasoning(text)
      case 'afterReasoning':
        if (text.trim() !== '') this.state = 'answer'
        return this.emitText('text', text.trimStart())
    }
  }

  flushPendingText(): void {
    this.emitText(this.state === 'reasoning' ? 'reasoning' : 'text', this.pendingText)
    this.pendingText = ''
  }

  private splitStart(text: string): void {
    const trimmedText = text.trimStart()
    if (trimmedText.startsWith(OPENING_TAG)) {
      this.state = 'reasoning'
      this.pushDelta(trimmedText.slice(OPENING_TAG.length))
    } else if (OPENING_TAG.startsWith(trimmedText)) {
      this.pendingText = text
    } else {
      this.state = 'answer'
      this.pushDelta(text)
    }
  }

  private splitReasoning(text: string): void {
    const tagIndex = text.indexOf(CLOSING_TAG)
    if (tagIndex >= 0) {
      this.emitText('reasoning', text.slice(0, tagIndex))
      this.state = 'afterReasoning'
      this.pushDelta(text.slice(tagIndex + CLOSING_TAG.length))
    } else {
      const splitIndex = text.length - measurePartialClosingTag(text)
      this.emitText('reasoning', text.slice(0, splitIndex))
      this.pendingText = text.slice(splitIndex)
    }
  }

  private emitText(type: 'text' | 'reasoning', text: string): void {
    if (text) this.emit({ type, text })
  }
}
