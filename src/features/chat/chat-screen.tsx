import { type ReactElement, useState } from 'react'

import { Composer } from '@/components/composer/composer'
import {
  type ConversationContentProps,
  ConversationFrame,
} from '@/components/conversation/conversation-frame'
import { ConversationMenu } from '@/components/conversation/conversation-menu'
import { MissingModelBanner } from '@/components/conversation/missing-model-banner'
import { ProviderNeededState } from '@/components/conversation/provider-needed-state'
import { ModelButton } from '@/components/model-picker/model-button'
import { ModelPickerSheet } from '@/components/model-picker/model-picker-sheet'
import { Transcript } from '@/components/transcript/transcript'
import { StackHeader } from '@/components/ui/stack-header'
import type { ModelRef } from '@/domain/model'
import { listRecipients, listUsableProviderIds, selectSingleChatModel } from '@/domain/settings'
import { useActionRunner } from '@/hooks/use-action-runner'
import { usePassageLocation } from '@/hooks/use-passage-location'
import { useSettings } from '@/hooks/use-settings'
import { changeThreadModel } from '@/services/conversations'
import { updateSettings } from '@/services/settings'

import { ChatReplyFooter } from './chat-reply-footer'
import { ChatWelcome } from './chat-welcome'

function ChatContent({ target, detail }: ConversationContentProps): ReactElement {
  const settings = useSettings()
  const runAction = useActionRunner()
  const location = usePassageLocation()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const openPicker = (): void => setIsPickerOpen(true)

  const thread = detail?.threads[0]
  const latestExchange = detail?.latestExchanges[0]
  const model = thread ?? selectSingleChatModel(settings)
  if (!model) {
    return (
      <>
        <StackHeader title="New chat" />
        <ProviderNeededState title="A chat needs a provider" />
      </>
    )
  }

  function selectModel(lastSingleModel: ModelRef): void {
    runAction(async (services) => {
      if (thread) await changeThreadModel(services, thread, lastSingleModel)
      await updateSettings(services, { lastSingleModel })
    })
  }

  const [firstProviderId = model.providerId, ...otherProviderIds] = listUsableProviderIds(settings)
  return (
    <>
      <StackHeader title={<ModelButton model={model} onPress={openPicker} />}>
        <ConversationMenu target={target} conversation={detail?.conversation} />
      </StackHeader>
      {thread && latestExchange ? (
        <Transcript
          key={location?.messageId}
          thread={thread}
          latestExchange={latestExchange}
          initialLocation={location}
          ReplyFooter={ChatReplyFooter}
          onChooseModel={openPicker}
        />
      ) : (
        <ChatWelcome target={target} model={model} />
      )}
      <MissingModelBanner model={model} onChooseModel={openPicker} />
      <Composer
        target={target}
        recipients={listRecipients(settings, [model])}
        placeholder="Message"
      />
      {isPickerOpen && (
        <ModelPickerSheet
          providerIds={[firstProviderId, ...otherProviderIds]}
          selectedModel={model}
          onSelect={selectModel}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}

export function ChatScreen(): ReactElement {
  return <ConversationFrame mode="single" Content={ChatContent} />
}
