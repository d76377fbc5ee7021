import { errors, type JWTPayload, jwtVerify, SignJWT } from 'jose'

const ALGORITHM = 'HS256'
const AUDIENCE = 'tendfold'
const LIFETIME = '1 hour'
const MAX_REMEMBERED = 20_000

export interface Tokens {
  issue(accountId: string): Promise<string>
  /** The token's account, or undefined if it is not ours or has expired. */
  verify(token: string): Promise<string | undefined>
}

export async function createTokens(secret: string): Promise<Tokens> {
  const hmac = { name: 'HMAC', hash: 'SHA-256' }
  const key = await crypto.subtle.importKey('raw', new TextEncoder().encode(secret), hmac, false, ['sign', 'verify'])
  // A phone sends one token for an hour, and checking its signature wakes another thread each time.
  const verified = new Map<string, JWTPayload>()
  return {
    issue: (accountId) =>
      new SignJWT({ sub: accountId, aud: AUDIENCE })
        .setProtectedHeader({ alg: ALGORITHM })
        .setIssuedAt()
        .setExpirationTime(LIFETIME)
        .sign(key),
    async verify(token) {
      const known = verified.get(token)
      if (known?.exp && Date.now() < known.exp * 1000) return known.sub
      try {
        const checks = { algorithms: [ALGORITHM], audience: AUDIENCE, requiredClaims: ['exp'] }
        const { payload } = await jwtVerify(token, key, checks)
        if (verified.size >= MAX_REMEMBERED) verified.clear()
        verified.set(token, payload)
        return payload.sub
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined
        throw error
      }
    },
  }
}
