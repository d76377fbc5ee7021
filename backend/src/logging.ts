import type { FastifyServerOptions } from 'fastify'
import type { Deps } from './deps'

/** A log line is built from chosen fields: addresses, headers and error messages can all quote what a caller sent. */
export function loggerOptions({ config, logStream }: Deps): FastifyServerOptions['logger'] {
  return {
    level: config.LOG_LEVEL,
    stream: logStream,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: ({ name, code, message, stack = '' }) => ({
        type: name,
        message: code ?? 'withheld',
        stack: stack
          .replace(message, '')
          .split('\n')
          .filter((line) => line.startsWith('    at '))
          .join('\n'),
      }),
    },
  }
}
