import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import type { Exchange } from '@/domain/conversation'
import { isPending } from '@/domain/message'
import { useActionRunner } from '@/hooks/use-action-runner'
import { useReplyState } from '@/hooks/use-live-reply'
import { retryReply } from '@/services/generation/retry-reply'
import { spacing } from '@/theme/tokens'

interface ReplyButtonsProps {
  exchange: Exchange
  isLatest: boolean
}

/** Regenerate and Share, for a reply that has ended. */
export function ReplyButtons({ exchange, isLatest }: ReplyButtonsProps): ReactElement | null {
  const runAction = useActionRunner()
  const reply = useReplyState(exchange.reply)
  if (isPending(reply.status)) return null
  return (
    <View style={styles.buttons}>
      {isLatest && reply.status !== 'error' && (
        <IconButton
          label="Regenerate"
          icon={RotateCw}
          size={16}
          color="secondary"
          onPress={() =>
            runAction((services) => retryReply(services, exchange.turn.conversationId, reply.id))
          }
        />
      )}
      {reply.text !== '' && (
        <IconButton
          label="Share answer"
          icon={Share}
          size={16}
          color="secondary"
          onPress={() =>
            runAction(({ dependencies }) => dependencies.shareSheet.shareText(reply.text))
          }
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginLeft: 'auto', marginRight: -spacing.md },
})
