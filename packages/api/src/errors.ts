import { z } from 'zod'

/** Every refusal that the server gives, with its HTTP status. */
export const REFUSAL_STATUS = {
  bad_request: 400,
  newer_format: 400,
  unauthorized: 401,
  /** The caller holds the section, but their role does not allow this. */
  forbidden: 403,
  /** Also given for something that exists but that the caller has no access to, so that they cannot tell it exists. */
  not_found: 404,
  unknown_account: 404,
  unknown_cursor: 409,
  stale_key: 409,
  stale_access: 409,
  too_many_shares: 409,
  already_member: 409,
  invitation_own: 409,
  invitation_used: 410,
  invitation_expired: 410,
  invitation_withdrawn: 410,
  section_deleted: 410,
  account_erased: 410,
  too_large: 413,
  over_quota: 413,
  rate_limited: 429,
  server_error: 500,
  storage_full: 507,
} as const
export type RefusalCode = keyof typeof REFUSAL_STATUS

export const refusalSchema = z.object({
  code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
  message: z.string(),
})

/** `unreachable` stands for every answer that is not our server's own: none, a timeout, a proxy's, a login page. */
export type ApiErrorCode = RefusalCode | 'unreachable'

export class ApiError extends Error {
  readonly code: ApiErrorCode

  constructor(code: ApiErrorCode, message: string = code) {
    super(message)
    this.name = 'ApiError'
    this.code = code
  }
}

export function isApiError(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code)
}
