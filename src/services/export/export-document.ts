import type { ExportFormat, ExportTarget } from '@/domain/export-target'

import type { Services } from '../services'

/** Writes `target` as a file and resolves when its share sheet closes. It uses no network. */
export async function exportDocument(
  services: Services,
  target: ExportTarget,
  format: ExportFormat,
  onFileReady?: () => void,
): Promise<void> {
  // Imported on first use, so that the app does not evaluate the export code at start.
  const { writeExportFile } = await import('./write-export-file')
  const file = await writeExportFile(services, target, format)
  onFileReady?.()
  await services.dependencies.shareSheet.shareFile(file)
}
