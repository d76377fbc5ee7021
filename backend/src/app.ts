import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import { MAX_BATCH_CHARS } from '@tendfold/api'
import Fastify, { type FastifyInstance } from 'fastify'
import { validatorCompiler } from 'fastify-type-provider-zod'
import type { ZodType } from 'zod'
import type { Deps } from './deps'
import { loggerOptions, OneLinePerRequest } from './logging'
import { requireBearer } from './plugins/auth'
import { limitRequests } from './plugins/rateLimits'
import { refuseUnknownRoute, sendRefusal } from './plugins/refusals'
import { accountRoutes, ownAccountRoutes } from './routes/accounts'
import { attachmentRoutes } from './routes/attachments'
import { changeRoutes } from './routes/changes'
import { healthRoutes } from './routes/health'
import { profileRoutes } from './routes/profiles'
import { recordRoutes } from './routes/records'
import { sectionRoutes } from './routes/sections'
import { shareRoutes } from './routes/shares'
import { createTokens } from './services/tokens'

declare module 'fastify' {
  /**
   * `summary` and `answer` are only used to write docs/api.md. The client validates answers, and the server does not.
   */
  interface FastifySchema {
    summary?: string
    answer?: ZodType
  }
}

/**
 * Room for a full batch's ciphertext and ids, and no more, since parsed JSON can take thirty times its size in memory.
 */
export const MAX_JSON_BYTES = 2 * MAX_BATCH_CHARS
/** Long enough for the largest file on a poor connection. */
const REQUEST_TIMEOUT_MS = 30 * 60_000
const SILENCE_TIMEOUT_MS = 2 * 60_000
const PREFLIGHT_CACHE_SECONDS = 7200

export async function buildApp(deps: Deps): Promise<FastifyInstance> {
  const { config, pool } = deps
  const tokens = await createTokens(config.JWT_SECRET)
  const app = Fastify({
    logger: loggerOptions(deps),
    logController: new OneLinePerRequest(),
    trustProxy: config.TRUST_PROXY,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SILENCE_TIMEOUT_MS,
    frameworkErrors: sendRefusal,
  })
  app.setValidatorCompiler(validatorCompiler)
  app.setErrorHandler(sendRefusal)
  app.setNotFoundHandler(refuseUnknownRoute)

  await app.register(helmet)
  await app.register(cors, {
    origin: config.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  })
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store')
  })
  await limitRequests(app, config)

  await app.register(healthRoutes, deps)
  await app.register(accountRoutes, { ...deps, tokens })
  await app.register(async (signedIn) => {
    requireBearer(signedIn, pool, tokens)
    for (const routes of [
      ownAccountRoutes,
      profileRoutes,
      sectionRoutes,
      shareRoutes,
      recordRoutes,
      changeRoutes,
      attachmentRoutes,
    ]) {
      await signedIn.register(routes, deps)
    }
  })
  return app
}
