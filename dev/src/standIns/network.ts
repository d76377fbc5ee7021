import { AxiosError, getAdapter, type AxiosAdapter } from 'axios'
import { phoneState } from './phoneStorage'

export const networkState = phoneState('network', { offline: false })

/** The browser's own HTTP, unless the phone is offline. Going offline fails a request at once, and loses its reply. */
export const phoneNetwork: AxiosAdapter = (config) =>
  new Promise((resolve, reject) => {
    const fail = (): void => reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
    if (networkState.getState().offline) return fail()
    // A held request must really end, because a browser opens only six connections to a server.
    const line = new AbortController()
    const hangUp = (): void => line.abort()
    config.signal?.addEventListener?.('abort', hangUp)
    const unsubscribe = networkState.subscribe(({ offline }) => {
      if (!offline) return
      fail()
      hangUp()
    })
    void getAdapter('xhr')({ ...config, signal: line.signal })
      .then(resolve, (error: AxiosError) => reject(Object.assign(error, { config })))
      .finally(() => {
        unsubscribe()
        config.signal?.removeEventListener?.('abort', hangUp)
      })
  })
