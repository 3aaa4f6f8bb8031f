import { containsPassage } from '@/domain/markdown/passage'
import { convertToPlainText } from '@/domain/markdown/plain-text'
import type { SynthesisSections } from '@/domain/synthesis'

import {
  SCRIPTED_CLAIMS,
  SCRIPTED_DISAGREEMENTS,
  SCRIPTED_DOUBTS,
  type ScriptedClaim,
} from './scripted-claims'

const ANSWER_BLOCK = /^BEGIN ANSWER ([A-Z]) (\S+)\n([\s\S]*?)\nEND ANSWER \1 \2$/gm
const PLAIN_SENTENCE = /^[\p{L}\p{N} ,:'’“”-]{20,140}\.$/u
const MAX_DISAGREEMENT_COUNT = 2
const MAX_UNSCRIPTED_CLAIM_COUNT = 4

interface LabelledAnswer {
  label: string
  text: string
}

interface CitedClaim {
  markdown: string
  labels: string[]
}

/** Reads the answers back from the text of a synthesis request. */
export function readLabelledAnswers(requestText: string): LabelledAnswer[] {
  return [...requestText.matchAll(ANSWER_BLOCK)].map(([, label = '', , text = '']) => ({
    label,
    text,
  }))
}

function citeClaim(claim: ScriptedClaim, answers: LabelledAnswer[]): CitedClaim {
  const citations = answers.flatMap(({ label, text }) => {
    const quote = claim.quotes.find((candidate) => containsPassage(text, candidate))
    return quote ? { label, link: `[${quote}](#${label})` } : []
  })
  return {
    markdown: [claim.text, ...citations.map(({ link }) => link)].join(' '),
    labels: citations.map(({ label }) => label),
  }
}

function citeClaims(claims: ScriptedClaim[], answers: LabelledAnswer[]): CitedClaim[] {
  return claims.map((claim) => citeClaim(claim, answers)).filter(({ labels }) => labels.length > 0)
}

/** Each answer takes the first position that it supports. */
function citePositions(positions: ScriptedClaim[], answers: LabelledAnswer[]): CitedClaim[] {
  const citedPositions: CitedClaim[] = []
  for (const position of positions) {
    const takenLabels = citedPositions.flatMap(({ labels }) => labels)
    const remainingAnswers = answers.filter(({ label }) => !takenLabels.includes(label))
    citedPositions.push(...citeClaims([position], remainingAnswers))
  }
  return citedPositions
}

/** Treats the first sentences of answers that no script covers as their claims. */
function listSentenceClaims(answers: LabelledAnswer[]): ScriptedClaim[] {
  const sentences = answers
    .flatMap(({ text }) => convertToPlainText(text).split(/(?<=\.) |\n/))
    .filter((sentence) => PLAIN_SENTENCE.test(sentence))
  return [...new Set(sentences)]
    .slice(0, MAX_UNSCRIPTED_CLAIM_COUNT)
    .map((sentence) => ({ text: sentence, quotes: [sentence] }))
}

function formatList(claims: CitedClaim[], indent = ''): string {
  return claims.map(({ markdown }) => `${indent}- ${markdown}`).join('\n')
}

/** Returns the JSON of a synthesis that quotes only what the answers in `requestText` say. */
export function composeSynthesis(requestText: string): string {
  const answers = readLabelledAnswers(requestText)
  const scriptedClaims = citeClaims(SCRIPTED_CLAIMS, answers)
  const claims =
    scriptedClaims.length > 0 ? scriptedClaims : citeClaims(listSentenceClaims(answers), answers)
  const disagreements = SCRIPTED_DISAGREEMENTS.flatMap(({ question, positions }) => {
    const citedPositions = citePositions(positions, answers)
    return citedPositions.length > 1 ? `- ${question}\n${formatList(citedPositions, '  ')}` : []
  })
  return JSON.stringify({
    consensus: formatList(claims.filter(({ labels }) => labels.length > 1)),
    disagreements: disagreements.slice(0, MAX_DISAGREEMENT_COUNT).join('\n'),
    uniqueClaims: formatList(claims.filter(({ labels }) => labels.length === 1)),
    questionable: formatList(citeClaims(SCRIPTED_DOUBTS, answers)),
  } satisfies SynthesisSections)
}
