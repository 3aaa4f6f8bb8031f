import { router } from 'expo-router'
import FileText from 'lucide-react-native/icons/file-text'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { type ReactElement, type ReactNode, useMemo } from 'react'

import { SynthesisModelRow } from '@/components/synthesis/synthesis-model-row'
import { Banner } from '@/components/ui/banner'
import { ListRow } from '@/components/ui/list-row'
import { RowGroup } from '@/components/ui/row-group'
import { describeError } from '@/domain/error-description'
import type { Message } from '@/domain/message'
import type { Synthesis, SynthesisSource } from '@/domain/synthesis'
import { buildClaimSections, listClaimQuotes } from '@/domain/synthesis-claims'
import { getConversationHref } from '@/hooks/conversation-route'
import { useExport } from '@/hooks/use-export'
import { useServices } from '@/hooks/use-services'

import { ClaimSectionView } from './claim-section-view'
import { SourceList } from './source-list'
import { SynthesisFooter } from './synthesis-footer'
import { SynthesisLayout } from './synthesis-layout'
import { SynthesisNotes } from './synthesis-notes'

interface SynthesisResultProps {
  synthesis: Synthesis
  replies: readonly Message[]
  /** An export reads the database, so it needs the synthesis to be stored. */
  isSaved: boolean
  canRegenerate: boolean
  onRegenerate(): void
  /** Notices above the claims. */
  children: ReactNode
}

export function SynthesisResult(props: SynthesisResultProps): ReactElement {
  const { synthesis, replies, isSaved } = props
  const { sources } = synthesis
  const { createId } = useServices().dependencies
  const { startExport, pendingFormat, error: exportError } = useExport()
  const exportTarget = { kind: 'synthesis' as const, turnId: synthesis.promptGroupId }
  const sections = useMemo(() => buildClaimSections(synthesis, replies), [synthesis, replies])
  const quotes = sections.flatMap((section) => section.claims.flatMap(listClaimQuotes))
  const firstCitedSection = sections.find((section) => section.claims.length > 0)

  function showPassage({ messageId }: SynthesisSource, passage: string): void {
    const target = { messageId, passage, revealId: createId() }
    router.dismissTo(getConversationHref('compare', synthesis.conversationId, target))
  }

  return (
    <SynthesisLayout
      footer={
        <>
          {exportError && (
            <Banner
              icon={TriangleAlert}
              text={`The export failed. ${describeError(exportError)}`}
            />
          )}
          <SynthesisFooter
            synthesis={synthesis}
            canRegenerate={props.canRegenerate}
            canExport={isSaved}
            isExportingPdf={pendingFormat === 'pdf'}
            onRegenerate={props.onRegenerate}
            onExportPdf={() => startExport(exportTarget, 'pdf')}
          />
        </>
      }
    >
      {props.children}
      <SynthesisNotes synthesis={synthesis} replies={replies} quotes={quotes} />
      {sections.map((section) => (
        <ClaimSectionView
          key={section.key}
          section={section}
          hasTapHint={section === firstCitedSection}
          sources={sources}
          onShowPassage={showPassage}
        />
      ))}
      <SourceList sources={sources} replies={replies} quotes={quotes} />
      <RowGroup>
        <SynthesisModelRow />
        <ListRow
          label={pendingFormat === 'markdown' ? 'Preparing the file…' : 'Share as Markdown'}
          icon={FileText}
          disabled={!isSaved || pendingFormat !== null}
          onPress={() => startExport(exportTarget, 'markdown')}
        />
      </RowGroup>
    </SynthesisLayout>
  )
}
