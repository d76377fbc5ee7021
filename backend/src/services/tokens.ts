import { errors, jwtVerify, SignJWT } from 'jose'

const ALGORITHM = 'HS256'
const AUDIENCE = 'tendfold'
const LIFETIME = '1 hour'

export interface Tokens {
  issue(accountId: string): Promise<string>
  /** The token's account, or undefined if it is not ours or has expired. */
  verify(token: string): Promise<string | undefined>
}

export async function createTokens(secret: string): Promise<Tokens> {
  const hmac = { name: 'HMAC', hash: 'SHA-256' }
  const key = await crypto.subtle.importKey('raw', new TextEncoder().encode(secret), hmac, false, ['sign', 'verify'])
  return {
    issue: (accountId) =>
      new SignJWT({ sub: accountId, aud: AUDIENCE })
        .setProtectedHeader({ alg: ALGORITHM })
        .setIssuedAt()
        .setExpirationTime(LIFETIME)
        .sign(key),
    async verify(token) {
      try {
        const checks = { algorithms: [ALGORITHM], audience: AUDIENCE, requiredClaims: ['exp'] }
        return (await jwtVerify(token, key, checks)).payload.sub
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined
        throw error
      }
    },
  }
}
