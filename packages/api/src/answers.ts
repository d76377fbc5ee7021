import type { ZodType } from 'zod'
import { ApiError, REFUSAL_STATUS, refusalSchema } from './errors'

export interface Answer {
  status: number
  /** Text, or JSON that is already parsed. */
  body: unknown
}

export function throwUnreachable(): never {
  throw new ApiError('unreachable', 'The server did not answer')
}

/** Gives what our server answered, or throws its refusal. Anybody else's answer is `unreachable`. */
export function readAnswer<Result>({ status, body }: Answer, schema: ZodType<Result>): Result {
  const json = typeof body === 'string' ? parseJson(body) : body
  if (status === 200) return schema.safeParse(json).data ?? throwUnreachable()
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
