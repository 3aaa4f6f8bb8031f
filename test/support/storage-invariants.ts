import type { TestDevice } from './test-device'

/** Each query selects the rows that break the invariant that names it. */
const VIOLATION_QUERIES = {
  'a stuck message': "SELECT id FROM messages WHERE status IN ('queued', 'streaming')",
  'an attempt with two usage records':
    'SELECT attempt_id FROM usage_records GROUP BY attempt_id HAVING count(*) > 1',
  'a finished reply without a usage record': `SELECT id FROM messages
    WHERE role = 'assistant' AND status IN ('done', 'stopped') AND input_tokens IS NOT NULL
    AND attempt_id NOT IN (SELECT attempt_id FROM usage_records)`,
  'a broken foreign key': 'PRAGMA foreign_key_check',
  'a conversation without a turn':
    'SELECT id FROM conversations WHERE id NOT IN (SELECT conversation_id FROM turns)',
  'a turn without a prompt and a reply in a thread': `SELECT turns.id FROM turns
    JOIN threads USING (conversation_id)
    WHERE (SELECT count(*) FROM messages
      WHERE prompt_group_id = turns.id AND thread_id = threads.id) != 2`,
}

export async function findStorageViolations({ connection, files, requests }: TestDevice) {
  const violations: string[] = []
  for (const [description, sql] of Object.entries(VIOLATION_QUERIES)) {
    if ((await connection.query(sql, [])).length > 0) violations.push(description)
  }
  const storedPaths = (await connection.query('SELECT local_path FROM attachments', [])).flat()
  if ([...files.keys()].some((path) => !storedPaths.includes(path)))
    violations.push('an orphan file')
  if (storedPaths.some((path) => !files.has(String(path)))) violations.push('a missing file')
  if (requests.some((request) => !request.signal.aborted)) violations.push('an open request')
  const chargedRows = await connection.query(
    'SELECT id FROM usage_records WHERE output_tokens > 0',
    [],
  )
  if (chargedRows.length > requests.length) violations.push('more usage records than requests')
  return violations
}

export async function readCheckpoints({ connection }: TestDevice) {
  return connection.query("SELECT id, text FROM messages WHERE text != ''", [])
}

export async function findLostCheckpoints(device: TestDevice, checkpoints: unknown[][]) {
  const storedTexts = new Map((await readCheckpoints(device)).map(([id, text]) => [id, text]))
  return checkpoints
    .filter(([id, text]) => storedTexts.get(id) !== text)
    .map(([, text]) => `the lost checkpoint "${text}"`)
}
