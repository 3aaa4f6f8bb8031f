import { launchServices } from '../../../test/support/app-launch'
import { createPdf } from '../../../test/support/memory-pickers'
import { startDraft } from '../../../test/support/test-attachments'
import { advanceUntilSettled } from '../../../test/support/test-clock'
import { reserveFile } from './attachment-files'
import { deleteOrphanFiles } from './file-cleanup'

const CONTENT = Buffer.from('content')

async function restartAndCleanUp({ device, terminateApp }: Awaited<ReturnType<typeof startDraft>>) {
  await terminateApp()
  const { services } = await launchServices(device)
  await advanceUntilSettled(deleteOrphanFiles(services))
}

test('keeps the files of messages and drafts', async () => {
  const draft = await startDraft()
  await draft.send('Summarise', createPdf('sent.pdf'))
  await draft.attachTestFiles(createPdf('unsent.pdf'))

  await restartAndCleanUp(draft)

  expect(draft.device.files.size).toBe(2)
})

test('deletes a file that a crash left beside a referenced one', async () => {
  const draft = await startDraft()
  await draft.send('Summarise', createPdf())
  const referencedPaths = [...draft.device.files.keys()]
  draft.device.files.set(`conversations/${draft.conversationId}/orphan.jpg`, CONTENT)

  await restartAndCleanUp(draft)

  expect([...draft.device.files.keys()]).toEqual(referencedPaths)
})

test('deletes the directories of conversations that do not exist, in every batch', async () => {
  const draft = await startDraft()
  for (let index = 0; index < 50; index++) {
    draft.device.files.set(`conversations/deleted-${index}/a.jpg`, CONTENT)
  }

  await restartAndCleanUp(draft)

  expect(draft.device.files.size).toBe(0)
})

test('keeps a file of this launch that no row refers to yet', async () => {
  const { services, device } = await startDraft()
  device.files.set(reserveFile(services, 'unsaved', 'png').localPath, CONTENT)

  await advanceUntilSettled(deleteOrphanFiles(services))

  expect(device.files.size).toBe(1)
})

test('deletes the temporary copies of an earlier launch', async () => {
  const draft = await startDraft()
  draft.device.createSourceFile(createPdf())

  await restartAndCleanUp(draft)

  expect(draft.device.temporaryFiles.size).toBe(0)
})

test('spares the temporary copy of a file that is being attached', async () => {
  const { services, attachTestFiles, listFileNames } = await startDraft()

  await advanceUntilSettled(
    Promise.all([attachTestFiles(createPdf()), deleteOrphanFiles(services)]),
  )

  expect(listFileNames()).toEqual(['report.pdf'])
})
