import { useMutation } from '@tanstack/react-query'

import type { ExportFormat, ExportTarget } from '@/domain/export-target'
import { exportDocument } from '@/services/export/export-document'

import { useServices } from './use-services'

const EXPORT_FILTER = { mutationKey: ['export'] }

interface ExportRequest {
  target: ExportTarget
  format: ExportFormat
}

interface ExportCallbacks {
  onStart?(format: ExportFormat): void
  /** Called when the file is written, before the share sheet opens. */
  onFileReady?(): void
  onError?(error: Error): void
}

interface ExportControls {
  /** Builds the file and opens the share sheet. Does nothing while any export is in progress. */
  startExport(target: ExportTarget, format: ExportFormat): void
  /** The format of this hook's export until its share sheet closes; otherwise null. */
  pendingFormat: ExportFormat | null
  /** The failure of the latest export, for `describeError`; otherwise null. */
  error: Error | null
}

export function useExport({ onStart, onFileReady, onError }: ExportCallbacks = {}): ExportControls {
  const services = useServices()
  const { mutate, isPending, variables, error } = useMutation({
    ...EXPORT_FILTER,
    async mutationFn({ target, format }: ExportRequest) {
      onStart?.(format)
      await exportDocument(services, target, format, onFileReady)
    },
    onError,
  })
  return {
    startExport(target, format) {
      // `isPending` would still be false for a second tap that precedes the next render.
      if (services.queryClient.isMutating(EXPORT_FILTER) === 0) mutate({ target, format })
    },
    pendingFormat: isPending ? variables.format : null,
    error,
  }
}
