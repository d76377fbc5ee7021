import { ApiError } from '@tendfold/api'
import type { FastifyInstance } from 'fastify'
import type { Pool } from '../db'
import { accountExists } from '../services/accounts'
import type { Tokens } from '../services/tokens'

declare module 'fastify' {
  interface FastifyRequest {
    accountId: string
  }
}

/** Every route in `scope` needs the JWT of an account that is not erased. It is checked before the body is read. */
export function requireBearer(scope: FastifyInstance, pool: Pool, tokens: Tokens): void {
  scope.decorateRequest('accountId', '')
  scope.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]
    const accountId = token && (await tokens.verify(token))
    if (!accountId || !(await accountExists(pool, accountId))) {
      throw new ApiError('unauthorized', 'The bearer token is missing, wrong or expired')
    }
    request.accountId = accountId
  })
}
