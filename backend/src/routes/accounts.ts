import { accountIdOf, ApiError, DONE, doneSchema, type IssuedToken, loginSchema, tokenSchema } from '@tendfold/api'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Deps } from '../deps'
import { limitNewAccounts } from '../plugins/rateLimits'
import { createAccount, isRegistered } from '../services/accounts'
import { eraseAccount } from '../services/erasing'
import type { Tokens } from '../services/tokens'

const MAX_LOGIN_BYTES = 1024

export const accountRoutes: FastifyPluginAsyncZod<Deps & { tokens: Tokens }> = async (
  app,
  { config, pool, tokens }
) => {
  const countNewAccount = limitNewAccounts(app, config)

  app.post(
    '/accounts',
    {
      schema: {
        summary: 'Makes the account of a login token. Needs no bearer token.',
        answer: doneSchema,
        body: loginSchema,
      },
      bodyLimit: MAX_LOGIN_BYTES,
    },
    async (request) => {
      if (await isRegistered(pool, request.body.loginToken)) return DONE
      await countNewAccount(request)
      await createAccount(pool, request.body.loginToken)
      return DONE
    }
  )

  app.post(
    '/tokens',
    {
      schema: { summary: 'Trades a login token for a bearer token.', answer: tokenSchema, body: loginSchema },
      bodyLimit: MAX_LOGIN_BYTES,
    },
    async ({ body: { loginToken } }): Promise<IssuedToken> => {
      if (!(await isRegistered(pool, loginToken))) throw new ApiError('unknown_account', 'There is no such account')
      const accountId = accountIdOf(loginToken)
      return { accountId, token: await tokens.issue(accountId) }
    }
  )
}

export const ownAccountRoutes: FastifyPluginAsyncZod<Deps> = async (app, { pool }) => {
  app.delete(
    '/account',
    { schema: { summary: "Erases the caller's account for good, with its profiles and shares.", answer: doneSchema } },
    async (request) => {
      await eraseAccount(pool, request.accountId)
      return DONE
    }
  )
}
