import type { ReactElement } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { AttachButton } from '@/components/attachments/attach-button'
import { AttachmentList } from '@/components/attachments/attachment-list'
import type { DraftTarget } from '@/domain/conversation'
import { hasContent } from '@/domain/history'
import type { ModelRef } from '@/domain/model'
import { useActionRunner } from '@/hooks/use-action-runner'
import { useDraft, useDraftAutosave } from '@/hooks/use-draft'
import { useIsOnline } from '@/hooks/use-is-online'
import { useIsReplying } from '@/hooks/use-is-replying'
import { useServices } from '@/hooks/use-services'
import { cancelImport, removeAttachment } from '@/services/attachments/draft-attachments'
import { editDraft } from '@/services/drafts'
import { stopReplies } from '@/services/generation/submit-prompt'
import { MAX_READING_WIDTH, MIN_TOUCH_SIZE, spacing, typography } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { AttachmentBanners } from './attachment-banners'
import { BudgetQuestion } from './budget-question'
import { ComposerBanners } from './composer-banners'
import { EstimateButton } from './estimate-button'
import { SendButton } from './send-button'
import { useDraftAttachments } from './use-draft-attachments'
import { usePromptSubmission } from './use-prompt-submission'
import { useReplyEstimates } from './use-reply-estimates'

const MAX_INPUT_HEIGHT = 132

interface ComposerProps {
  target: DraftTarget
  /** The models of the threads whose provider is usable. */
  recipients: readonly ModelRef[]
  placeholder: string
}

export function Composer({ target, recipients, placeholder }: ComposerProps): ReactElement {
  const { conversationId } = target
  const { colors, isDark } = useTheme()
  const services = useServices()
  const runAction = useActionRunner()
  const isOnline = useIsOnline()
  const isReplying = useIsReplying(conversationId)
  const draft = useDraft(target)
  const { imports, warning } = useDraftAttachments(draft, recipients)
  const estimates = useReplyEstimates(draft, recipients)
  const submission = usePromptSubmission(target, recipients)
  useDraftAutosave(conversationId)

  const hasRecipient = recipients.length > 0
  const isSendable = hasContent(draft) && imports.length === 0 && !warning?.isBlocking
  const isEstimateShown = isSendable && !isReplying && estimates.length > 0
  return (
    <View style={styles.composer}>
      <ComposerBanners isOnline={isOnline} hasRecipient={hasRecipient} />
      <AttachmentBanners conversationId={conversationId} warningText={warning?.text} />
      <View style={[styles.field, { backgroundColor: colors.card, borderColor: colors.separator }]}>
        <AttachmentList
          attachments={draft.attachments}
          imports={imports}
          onRemove={(attachment) => runAction(() => removeAttachment(services, target, attachment))}
          onCancel={({ id }) => runAction(() => cancelImport(services, id))}
        />
        <View style={styles.inputRow}>
          <AttachButton target={target} />
          <TextInput
            aria-label="Prompt"
            multiline
            placeholder={placeholder}
            placeholderTextColor={colors.secondary}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            value={draft.text}
            onChangeText={(text) => editDraft(services, target, { text })}
            style={[styles.input, { color: colors.primary }]}
          />
          {isEstimateShown && <EstimateButton estimates={estimates} />}
          {isReplying ? (
            <SendButton
              action="stop"
              onPress={() => runAction(() => stopReplies(services, conversationId))}
            />
          ) : (
            <SendButton
              action="send"
              disabled={!isSendable || !isOnline || !hasRecipient}
              onPress={submission.requestSend}
            />
          )}
        </View>
      </View>
      {submission.overrun && (
        <BudgetQuestion
          overrun={submission.overrun}
          onConfirm={submission.sendOverBudget}
          onClose={submission.dismissOverrun}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  composer: {
    alignSelf: 'center',
    gap: spacing.sm,
    maxWidth: MAX_READING_WIDTH,
    padding: spacing.sm,
    paddingHorizontal: spacing.md,
    width: '100%',
  },
  field: {
    borderRadius: MIN_TOUCH_SIZE / 2 + spacing.xs,
    borderWidth: 1,
    overflow: 'hidden',
  },
  inputRow: { alignItems: 'flex-end', flexDirection: 'row', padding: 3 },
  input: {
    ...typography.body,
    flex: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    minHeight: MIN_TOUCH_SIZE,
    paddingBottom: 11,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    paddingTop: 12,
  },
})
