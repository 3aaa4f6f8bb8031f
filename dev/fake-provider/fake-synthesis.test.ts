import { PROVIDER_IDS, type ProviderId } from '@/domain/provider'
import { buildClaimSections, listClaimQuotes } from '@/domain/synthesis-claims'
import { parseSynthesisReply } from '@/domain/synthesis-parser'

import { composeSynthesis } from './fake-synthesis'
import { PROMPTS, SCRIPTED_ANSWERS } from './scripted-answers'

const PROVIDER_SUBSETS = PROVIDER_IDS.reduce<ProviderId[][]>(
  (subsets, providerId) => subsets.flatMap((subset) => [subset, [...subset, providerId]]),
  [[]],
).filter((subset) => subset.length >= 2)

function synthesiseAnswers(prompt: string, providerIds: ProviderId[]) {
  const script = SCRIPTED_ANSWERS.find((candidate) => candidate.prompt === prompt)!
  const answers = providerIds.map((providerId, index) => ({
    id: providerId,
    messageId: providerId,
    attemptId: null,
    providerId,
    modelId: '',
    label: 'ABCDE'[index]!,
    text: script.byProvider?.[providerId] ?? script.answer,
  }))
  const requestText = answers
    .map(({ label, text }) => `BEGIN ANSWER ${label} x\n${text}\nEND ANSWER ${label} x`)
    .join('\n')
  const sections = parseSynthesisReply(composeSynthesis(requestText))
  return buildClaimSections({ ...sections, sources: answers }, answers)
}

test.each([PROMPTS.moons, PROMPTS.battery])(
  'fills four sections for any providers: %s',
  (prompt) => {
    const emptySections = PROVIDER_SUBSETS.flatMap((providerIds) =>
      synthesiseAnswers(prompt, providerIds)
        .filter((section) => section.claims.length === 0)
        .map((section) => `${section.key} of ${providerIds}`),
    )

    expect(emptySections).toEqual([])
  },
)

test.each(Object.values(PROMPTS))('every quote is verified: %s', (prompt) => {
  const statuses = synthesiseAnswers(prompt, [...PROVIDER_IDS])
    .flatMap((section) => section.claims.flatMap(listClaimQuotes))
    .map((quote) => quote.status)

  expect(statuses.filter((status) => status !== 'verified')).toEqual([])
})
