import Columns3 from 'lucide-react-native/icons/columns-3'
import Rows3 from 'lucide-react-native/icons/rows-3'
import { type ReactElement, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { Composer } from '@/components/composer/composer'
import {
  type ConversationContentProps,
  ConversationFrame,
} from '@/components/conversation/conversation-frame'
import { ConversationMenu } from '@/components/conversation/conversation-menu'
import { ProviderNeededState } from '@/components/conversation/provider-needed-state'
import { IconButton } from '@/components/ui/icon-button'
import { StackHeader } from '@/components/ui/stack-header'
import type { DraftTarget } from '@/domain/conversation'
import { MIN_COMPARE_PROVIDER_COUNT } from '@/domain/limits'
import type { ModelRef } from '@/domain/model'
import type { ProviderId } from '@/domain/provider'
import { listDefaultModels, listRecipients } from '@/domain/settings'
import { useConversationParams } from '@/hooks/conversation-route'
import { useSettings } from '@/hooks/use-settings'
import type { ConversationDetail } from '@/services/conversations'

import { CompareAnswers } from './compare-answers'
import { CompareFooter } from './compare-footer'
import { CompareWelcome } from './compare-welcome'

/** Below this window height, as on a phone on its side, the footer and composer share a row. */
const SHORT_WINDOW_HEIGHT = 500

function NewComparison({ target }: { target: DraftTarget }): ReactElement {
  const [chosenModels, setChosenModels] = useState<Partial<Record<ProviderId, ModelRef>>>({})
  const models = listDefaultModels(useSettings()).map(
    (model) => chosenModels[model.providerId] ?? model,
  )
  return (
    <>
      <StackHeader title="New comparison">
        <ConversationMenu target={target} conversation={undefined} />
      </StackHeader>
      {models.length < MIN_COMPARE_PROVIDER_COUNT ? (
        <ProviderNeededState title="Compare needs two providers" />
      ) : (
        <>
          <CompareWelcome
            target={target}
            models={models}
            onChangeModel={(model) =>
              setChosenModels({ ...chosenModels, [model.providerId]: model })
            }
          />
          <Composer target={target} recipients={models} placeholder={`Ask all ${models.length}`} />
        </>
      )}
    </>
  )
}

function Comparison({
  target,
  detail,
}: {
  target: DraftTarget
  detail: ConversationDetail
}): ReactElement {
  const { conversation, threads } = detail
  const recipients = listRecipients(useSettings(), threads)
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible)
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT

  // The overview lasts only until the route asks for a passage, which needs its column.
  const { revealId = '' } = useConversationParams()
  const [overviewRevealId, setOverviewRevealId] = useState<string | null>(null)
  const isOverview = overviewRevealId === revealId

  const audience = recipients.length === threads.length ? 'all' : `${recipients.length} of`
  return (
    <>
      <StackHeader title={conversation.title}>
        <IconButton
          label={isOverview ? 'Show columns' : 'Show overview'}
          icon={isOverview ? Columns3 : Rows3}
          onPress={() => setOverviewRevealId(isOverview ? null : revealId)}
        />
        <ConversationMenu target={target} conversation={conversation} />
      </StackHeader>
      <CompareAnswers
        detail={detail}
        isOverview={isOverview}
        isWindowShort={isShort}
        isPromptHidden={isKeyboardVisible}
        onShowColumns={() => setOverviewRevealId(null)}
      />
      <View style={isShort && styles.sharedRow}>
        {!isKeyboardVisible && (
          <View style={isShort && styles.half}>
            <CompareFooter detail={detail} />
          </View>
        )}
        <View style={isShort && styles.half}>
          <Composer
            target={target}
            recipients={recipients}
            placeholder={`Follow up with ${audience} ${threads.length}`}
          />
        </View>
      </View>
    </>
  )
}

function CompareContent({ target, detail }: ConversationContentProps): ReactElement {
  return detail ? <Comparison target={target} detail={detail} /> : <NewComparison target={target} />
}

export function CompareScreen(): ReactElement {
  return <ConversationFrame mode="compare" Content={CompareContent} />
}

const styles = StyleSheet.create({
  sharedRow: { flexDirection: 'row' },
  half: { flex: 1 },
})
