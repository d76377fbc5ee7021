import { type FastifyReply, type FastifyRequest, type FastifyServerOptions, LogController } from 'fastify'
import type { Deps } from './deps'

/**
 * pg's messages when the database is out of reach. They have no error code and quote no user, so they may be logged.
 */
const SAFE_MESSAGES = [
  'Connection terminated unexpectedly',
  'Connection terminated due to connection timeout',
  'timeout exceeded when trying to connect',
]

/** By default Fastify logs two lines for a request, one with the route and one with the status. This joins them. */
export class OneLinePerRequest extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(err: Error | null | undefined, req: FastifyRequest, res: FastifyReply): void {
    const line = { req, res, responseTime: Math.round(res.elapsedTime) }
    if (err) res.log.error({ ...line, err }, 'request failed')
    else res.log.info(line, 'request completed')
  }
}

/** Logs only the fields named here, because URLs, headers and error messages can all quote what a caller sent. */
export function loggerOptions({ config, logStream }: Deps): FastifyServerOptions['logger'] {
  return {
    level: config.LOG_LEVEL,
    stream: logStream,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: ({ name, code, message, stack = '' }) => ({
        type: name,
        message: code ?? (SAFE_MESSAGES.includes(message) ? message : 'withheld'),
        stack: stack
          .replace(message, '')
          .split('\n')
          .filter((line) => line.startsWith('    at '))
          .join('\n'),
      }),
    },
  }
}
