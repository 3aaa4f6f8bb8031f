import { z } from 'zod'

import { RequestError } from '@/domain/request-error'
import type { ReportedUsage } from '@/domain/token-usage'

import type { StreamEvent } from './chat-provider'

export type JsonObject = Record<string, unknown>

/** Makes a field optional, and reads an invalid value as absent instead of failing its parent. */
export function allowInvalid<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null | undefined> {
  return schema.nullish().catch(undefined)
}

export const tokenCountSchema = allowInvalid(z.number().nonnegative())

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value)
}

/** Returns undefined if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

export function createMalformedResponseError(): RequestError {
  return new RequestError('provider_error', 'The provider sent a response that could not be read.')
}

/** Throws a `provider_error` if `value` does not match `schema`. */
export function parseWireData<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value)
  if (!result.success) throw createMalformedResponseError()
  return result.data
}

/** Returns the `entries` that match `schema`, so that a malformed one does not fail its list. */
export function parseValidEntries<Entry>(schema: z.ZodType<Entry>, entries: unknown[]): Entry[] {
  return entries.flatMap((entry) => schema.safeParse(entry).data ?? [])
}

/** Returns null if none of `counts` was reported. */
export function sumReportedCounts(...counts: (number | null | undefined)[]): number | null {
  let sum: number | null = null
  for (const count of counts) {
    if (typeof count === 'number') sum = (sum ?? 0) + count
  }
  return sum
}

type UsageField = keyof ReportedUsage

/** Omits the unreported `counts`, which must not overwrite earlier values. */
export function createUsageEvent(counts: { [Field in UsageField]?: number | null }): StreamEvent {
  const usage: ReportedUsage = {}
  for (const field of Object.keys(counts) as UsageField[]) {
    const count = counts[field]
    if (typeof count === 'number') usage[field] = count
  }
  return { type: 'usage', usage }
}
