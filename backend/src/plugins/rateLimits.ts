import rateLimit from '@fastify/rate-limit'
import { ApiError } from '@tendfold/api'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import type { Config } from '../config'

/** Counts each address's requests ahead of sign-in, so that refused ones count too. */
export async function limitRequests(app: FastifyInstance, config: Config): Promise<void> {
  const max = config.MAX_REQUESTS_PER_MINUTE
  await app.register(rateLimit, {
    global: false,
    max,
    timeWindow: '1 minute',
    errorResponseBuilder: () => new ApiError('rate_limited', `An address can make at most ${max} requests a minute`),
  })
  warnOfUntrustedProxy(app)
  app.addHook('onRequest', app.rateLimit())
}

/** Behind a proxy that is not trusted, every caller has the proxy's address and they all share one limit. */
function warnOfUntrustedProxy(app: FastifyInstance): void {
  let warned = false
  app.addHook('onRequest', (request, _reply, done) => {
    if (!warned && request.headers['x-forwarded-for'] && request.ips?.length === 1) {
      warned = true
      app.log.warn('X-Forwarded-For was ignored. If a proxy sent it, add that proxy to TRUST_PROXY.')
    }
    done()
  })
}

/** Gives a function that counts one new account against the request's address, or refuses it. */
export function limitNewAccounts(app: FastifyInstance, config: Config): (request: FastifyRequest) => Promise<void> {
  const max = config.MAX_NEW_ACCOUNTS_PER_DAY
  const count = app.createRateLimit({ max, timeWindow: '1 day' })
  return async (request) => {
    const usage = await count(request)
    if (!usage.isAllowed && usage.isExceeded) {
      throw new ApiError('rate_limited', `An address can make at most ${max} new accounts a day`)
    }
  }
}
