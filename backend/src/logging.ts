import { type FastifyReply, type FastifyRequest, type FastifyServerOptions, LogController } from 'fastify'
import type { Deps } from './deps'

/** What pg says, with no code, when the database is out of reach. */
const SAFE_MESSAGES = [
  'Connection terminated unexpectedly',
  'Connection terminated due to connection timeout',
  'timeout exceeded when trying to connect',
]

/** Fastify's own two lines have the route in one and the status in the other. */
export class OneLinePerRequest extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(err: Error | null | undefined, req: FastifyRequest, res: FastifyReply): void {
    const line = { req, res, responseTime: Math.round(res.elapsedTime) }
    if (err) res.log.error({ ...line, err }, 'request failed')
    else res.log.info(line, 'request completed')
  }
}

/** A log line is built from chosen fields: addresses, headers and error messages can all quote what a caller sent. */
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
