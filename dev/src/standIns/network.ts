import { AxiosError, getAdapter, type AxiosAdapter } from 'axios'
import { phoneState } from './phoneStorage'

export const networkState = phoneState('network', { offline: false })

/** The browser's own HTTP, unless the phone is offline. Going offline during a request loses its reply. */
export const phoneNetwork: AxiosAdapter = async (config) => {
  const requireSignal = (): void => {
    if (networkState.getState().offline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
  }
  requireSignal()
  return getAdapter('xhr')(config).finally(requireSignal)
}
