import { z } from 'zod'

import { allowInvalid, isJsonObject, parseValidEntries } from '../wire-data'

const optionalString = allowInvalid(z.string())

const detailSchema = z.object({
  reason: optionalString,
  error_code: optionalString,
  retryDelay: optionalString,
  violations: allowInvalid(z.array(z.object({ quotaId: optionalString }))),
})

const errorFieldsSchema = z.object({
  message: optionalString,
  type: optionalString,
  code: allowInvalid(z.union([z.string(), z.number()])),
  status: optionalString,
  status_code: allowInvalid(z.number()),
  details: z.unknown().optional(),
})

/** The fields of an error body, in one shape for all five providers. */
export interface ErrorBody {
  message: string
  /** Every machine-readable type, code, status and reason in the body. */
  codes: string[]
  /** The HTTP status that the body states, as errors inside a stream may do. */
  status: number | null
  /** Google's `RetryInfo.retryDelay`, such as "40s". */
  retryDelay: string | null
  /** The ids of the Google quotas that the request exceeded. */
  quotaIds: string[]
}

/** Accepts fields nested under `error`, flat fields, and xAI's string `error`. */
function findErrorFields(body: unknown): unknown {
  const root: unknown = Array.isArray(body) ? body[0] : body
  if (!isJsonObject(root)) return {}
  if (typeof root.error === 'string') return { ...root, message: root.error }
  return isJsonObject(root.error) ? root.error : root
}

/** Accepts any `body`; a field that is missing or invalid is empty in the result. */
export function parseErrorBody(body: unknown): ErrorBody {
  const fields = errorFieldsSchema.parse(findErrorFields(body))
  const details = parseValidEntries(detailSchema, [fields.details].flat())
  const detailCodes = details.flatMap((detail) => [detail.reason, detail.error_code])
  const violations = details.flatMap((detail) => detail.violations ?? [])
  return {
    message: fields.message ?? '',
    codes: [fields.type, fields.code, fields.status, ...detailCodes].filter(
      (code) => typeof code === 'string',
    ),
    status: typeof fields.code === 'number' ? fields.code : (fields.status_code ?? null),
    retryDelay: details.find((detail) => detail.retryDelay)?.retryDelay ?? null,
    quotaIds: violations.flatMap((violation) => violation.quotaId ?? []),
  }
}
