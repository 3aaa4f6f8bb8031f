import FileDown from 'lucide-react-native/icons/file-down'
import Share from 'lucide-react-native/icons/share'

import type { ListRowProps } from '@/components/ui/list-row'
import type { ExportFormat, ExportTarget } from '@/domain/export-target'
import { useExport } from '@/hooks/use-export'
import { useServices } from '@/hooks/use-services'
import { dismissNotice, reportError, showNotice } from '@/services/notices'

const PROGRESS_NOTICES: Record<ExportFormat, string> = {
  pdf: 'Preparing the PDF…',
  markdown: 'Preparing the Markdown file…',
}

interface ExportMenu {
  exportItems: ListRowProps[]
  isExporting: boolean
}

/** The export rows of a menu. The menu closes first, so progress and failure show as notices. */
export function useExportMenu(target: ExportTarget): ExportMenu {
  const services = useServices()
  const { startExport, pendingFormat } = useExport({
    onStart: (format) => showNotice(services, PROGRESS_NOTICES[format]),
    onFileReady: () => dismissNotice(services),
    onError: (error) => reportError(services, error),
  })
  const isExporting = pendingFormat !== null
  const createItemProps = (format: ExportFormat): Pick<ListRowProps, 'disabled' | 'onPress'> => ({
    disabled: isExporting,
    onPress: () => startExport(target, format),
  })
  return {
    exportItems: [
      { label: 'Export PDF', icon: FileDown, ...createItemProps('pdf') },
      { label: 'Share as Markdown', icon: Share, ...createItemProps('markdown') },
    ],
    isExporting,
  }
}
