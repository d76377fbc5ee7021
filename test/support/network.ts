import { createApi, type Connect } from '@tendfold/api'
import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios'

export type Fault = 'dropped' | 'replyLost' | 'loginPage' | 'serverError'

/** The line between one device and the server. */
export interface Network {
  url: string
  /** Every request so far, as `METHOD /path`. */
  requests: string[]
  /** Decides the fate of each request, and may hold it up. */
  fault(request: string): Fault | undefined | Promise<Fault | undefined>
  connect: Connect
}

const http = axios.getAdapter('http')

function answer(config: InternalAxiosRequestConfig, status: number, data: string) {
  return { config, status, statusText: '', headers: {}, data }
}

export function createNetwork(url: string): Network {
  async function pass<Result>(request: string, send: () => Promise<Result>, fail: (fault: Fault) => Result) {
    network.requests.push(request)
    const fault = await network.fault(request)
    if (fault === 'replyLost') await send().catch(() => undefined)
    return fault ? fail(fault) : send()
  }

  const adapter: AxiosAdapter = (config) =>
    pass(
      `${config.method?.toUpperCase()} ${config.url}`,
      () => http({ ...config, baseURL: network.url }),
      (fault) => {
        if (fault === 'loginPage') return answer(config, 200, '<html>Accept the terms to use this Wi-Fi</html>')
        const response = fault === 'serverError' ? answer(config, 500, 'Internal Server Error') : undefined
        throw new AxiosError(fault, undefined, config, undefined, response)
      }
    )

  const cut = (fault: Fault): never => {
    throw new Error(fault)
  }
  const network: Network = {
    url,
    requests: [],
    fault: () => undefined,
    connect: (loginToken, files) =>
      createApi({
        baseUrl: url,
        loginToken,
        adapter,
        transport: {
          upload: (id, request) =>
            pass(
              `PUT /attachments/${id}`,
              () => files.upload(id, { ...request, url: request.url.replace(url, network.url) }),
              cut
            ),
          download: (id, request) =>
            pass(
              `GET /attachments/${id}`,
              () => files.download(id, { ...request, url: request.url.replace(url, network.url) }),
              cut
            ),
        },
      }),
  }
  return network
}
