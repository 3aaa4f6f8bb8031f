import CircleAlert from 'lucide-react-native/icons/circle-alert'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { useStore } from 'zustand'

import { Banner } from '@/components/ui/banner'
import { IconButton } from '@/components/ui/icon-button'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useServices } from '@/hooks/use-services'
import { dismissImportFailures } from '@/services/attachments/draft-attachments'
import { spacing } from '@/theme/tokens'

const MAX_HEIGHT_RATIO = 0.25

interface AttachmentBannersProps {
  conversationId: string
  warningText: string | undefined
}

/** Says which files were refused, and which models cannot take the others. */
export function AttachmentBanners({
  conversationId,
  warningText,
}: AttachmentBannersProps): ReactElement | null {
  const services = useServices()
  const { height } = useWindowDimensions()
  const failureText = useStore(services.attachments.failures, (failures) =>
    failures[conversationId]?.join('\n\n'),
  )
  const announcement = failureText ?? warningText
  useAnnouncement(announcement)

  if (!announcement) return null
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.banners, { maxHeight: height * MAX_HEIGHT_RATIO }]}
      contentContainerStyle={styles.content}
    >
      {warningText && <Banner icon={TriangleAlert} text={warningText} />}
      {failureText && (
        <Banner icon={CircleAlert} iconColor="danger" text={failureText}>
          <IconButton
            label="Dismiss"
            icon={X}
            size={16}
            color="secondary"
            onPress={() => dismissImportFailures(services, conversationId)}
            style={styles.dismissButton}
          />
        </Banner>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  banners: { flexGrow: 0 },
  content: { gap: spacing.sm },
  dismissButton: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginRight: -spacing.md },
})
