import { z, type ZodType } from 'zod'
import { ApiError, REFUSAL_STATUS, refusalSchema } from './errors'

export interface Answer {
  status: number
  /** Text, or JSON that is already parsed. */
  body: unknown
}

export function throwUnreachable(): never {
  throw new ApiError('unreachable', 'The server did not answer')
}

function throwNewerFormat(): never {
  throw new ApiError('newer_format', 'This app is too old for the format that the server sent')
}

/** A refusal from a later release of our server: it has the usual shape, and a code that this release does not know. */
const newerRefusalSchema = z.strictObject({
  code: z.string().refine((code) => /^[a-z_]+$/.test(code) && !(code in REFUSAL_STATUS)),
  message: z.string(),
})

function readResult<Result>(json: unknown, schema: ZodType<Result>): Result {
  const result = schema.safeParse(json)
  if (result.success) return result.data
  // If the top-level fields are wrong, the answer came from some other service, such as a proxy. If only nested fields
  // are wrong, it came from a later release of our server.
  return result.error.issues.every(({ path }) => path.length > 1) ? throwNewerFormat() : throwUnreachable()
}

/** Gives what our server answered, or throws its refusal. Anybody else's answer is `unreachable`. */
export function readAnswer<Result>({ status, body }: Answer, schema: ZodType<Result>): Result {
  const json = typeof body === 'string' ? parseJson(body) : body
  if (status === 200) return readResult(json, schema)
  if (status >= 400 && status < 500 && newerRefusalSchema.safeParse(json).success) throwNewerFormat()
  const refusal = refusalSchema.safeParse(json).data
  if (!refusal || REFUSAL_STATUS[refusal.code] !== status) throwUnreachable()
  throw new ApiError(refusal.code, refusal.message)
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return throwUnreachable()
  }
}
