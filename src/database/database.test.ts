import { openTestConnection } from '../../test/support/sqlite-connection'
import { openDatabase } from './database'
import { listDrafts, upsertDraft } from './draft-repository'

function createDraft(conversationId: string) {
  return { conversationId, newConversationMode: null, text: 'x', instructions: '', attachments: [] }
}

test('a failed transaction does not discard a concurrent write', async () => {
  const database = await openDatabase(openTestConnection())

  await Promise.allSettled([
    database.write(async (session) => {
      await upsertDraft(session, createDraft('discarded'))
      throw new Error('the operation failed')
    }),
    database.write((session) => upsertDraft(session, createDraft('kept'))),
  ])

  expect(await database.read(listDrafts)).toEqual([createDraft('kept')])
})
