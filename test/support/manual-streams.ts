import type { ProviderId } from '@/domain/provider'
import type { ReportedUsage } from '@/domain/token-usage'
import type { ChatProvider, ChatRequest, StreamEvent } from '@/providers/chat-provider'

import { createFakeProvider } from '../../dev/fake-provider/fake-provider'

/** A request whose response the test writes. It ignores its signal, as a late network would. */
function createManualStream(request: ChatRequest) {
  const queue: (StreamEvent[] | Error | null)[] = []
  let resume = () => {}

  async function deliverItems(...items: typeof queue) {
    queue.push(...items)
    resume()
    await jest.advanceTimersByTimeAsync(0)
  }

  async function* readBatches() {
    for (;;) {
      if (queue.length === 0) await new Promise<void>((resolve) => (resume = resolve))
      const item = queue.shift()
      if (item instanceof Error) throw item
      if (!item) return
      yield item
    }
  }

  return {
    request,
    readBatches,
    emit: (...events: StreamEvent[]) => deliverItems(events),
    emitText: (text: string) => deliverItems([{ type: 'text', text }]),
    fail: (error: Error) => deliverItems(error),
    finish: (usage: ReportedUsage = {}, finishReason: 'stop' | 'length' | 'refusal' = 'stop') =>
      deliverItems(
        [
          { type: 'usage', usage },
          { type: 'finish', finishReason },
        ],
        null,
      ),
  }
}

/** Pass `createChatProvider` to `createTestDevice` to write each response by hand. */
export function createManualStreams() {
  const streams: ReturnType<typeof createManualStream>[] = []
  return {
    streams,
    createChatProvider: (providerId: ProviderId, apiKey: string): ChatProvider => ({
      ...createFakeProvider(providerId, apiKey),
      stream(request) {
        const stream = createManualStream(request)
        streams.push(stream)
        return stream.readBatches()
      },
    }),
    /** Returns the provider's latest request, once the work in progress has sent it. */
    async getStream(providerId: ProviderId = 'openai') {
      await jest.advanceTimersByTimeAsync(0)
      const stream = streams.findLast(({ request }) => request.model.providerId === providerId)
      if (!stream) throw new Error(`providerId ${providerId} has received no request`)
      return stream
    },
  }
}
