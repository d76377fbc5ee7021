import { decodeJwt } from 'jose/jwt/decode'
import { throwUnreachable } from './answers'
import { isApiError } from './errors'

const RENEW_AFTER_FRACTION = 0.9

interface HeldToken {
  headers: Record<string, string>
  renewAt: number
}

export type SignedIn = <Result>(call: (headers: Record<string, string>) => Promise<Result>) => Promise<Result>

/** Runs calls with a bearer token. They share one sign-in, and each gets one more try after a 401. */
export function shareSignIn(requestToken: () => Promise<string>): SignedIn {
  let held: HeldToken | undefined
  let pending: Promise<HeldToken> | undefined

  async function signIn(): Promise<HeldToken> {
    const token = await requestToken()
    const renewAt = Date.now() + lifetimeOf(token) * RENEW_AFTER_FRACTION
    held = { headers: { Authorization: `Bearer ${token}` }, renewAt }
    return held
  }

  async function currentToken(): Promise<HeldToken> {
    if (held && Date.now() < held.renewAt) return held
    pending ??= signIn().finally(() => {
      pending = undefined
    })
    return pending
  }

  return async (call) => {
    const used = await currentToken()
    try {
      return await call(used.headers)
    } catch (error) {
      if (!isApiError(error, 'unauthorized')) throw error
      if (held === used) held = undefined
      return call((await currentToken()).headers)
    }
  }
}

/** Uses only the two times that the server put in the token, so it is right even if the phone's clock is wrong. */
function lifetimeOf(token: string): number {
  try {
    const { exp = 0, iat = 0 } = decodeJwt(token)
    return (exp - iat) * 1000
  } catch {
    return throwUnreachable()
  }
}
