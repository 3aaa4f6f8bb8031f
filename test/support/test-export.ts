import type { ExportFormat, ExportTarget } from '@/domain/export-target'
import { exportDocument } from '@/services/export/export-document'

import {
  CONVERSATION_ID,
  type ConversationFixture,
  storeConversationFixture,
} from './export-conversations'
import { createTestDevice } from './test-device'
import { startServices } from './test-services'

const CONVERSATION_TARGET: ExportTarget = { kind: 'conversation', conversationId: CONVERSATION_ID }

/** Stores `fixture`. `readExport` exports it and returns the shared HTML or Markdown. */
export async function startExportTest(fixture: ConversationFixture, device = createTestDevice()) {
  const { services } = await startServices({ device, now: new Date(2027, 0, 10, 12) })
  await storeConversationFixture(services, fixture)
  async function readExport(format: ExportFormat, target = CONVERSATION_TARGET) {
    await exportDocument(services, target, format)
    return device.sharedItems.at(-1)?.content ?? ''
  }
  return { services, device, readExport }
}
