import { useQuery } from '@tanstack/react-query'
import Info from 'lucide-react-native/icons/info'
import type { ReactElement } from 'react'

import { Banner } from '@/components/ui/banner'
import { useServices } from '@/hooks/use-services'
import { getFirstPdfQuery } from '@/services/attachments/first-pdf-query'

interface MissingPdfNoteProps {
  threadId: string
  turnPosition: number
}

/** For an answer of a model that cannot read PDFs: says so if an earlier prompt has one. */
export function MissingPdfNote({
  threadId,
  turnPosition,
}: MissingPdfNoteProps): ReactElement | null {
  const { data: pdfPosition = null } = useQuery(getFirstPdfQuery(useServices(), threadId))
  if (pdfPosition === null || pdfPosition >= turnPosition) return null
  return (
    <Banner
      icon={Info}
      iconColor="secondary"
      text="This model can't read PDFs, so it answered without the one attached earlier."
    />
  )
}
