import type { Connect } from '@tendfold/api'

/**
 * Makes the server seem to run on another clock. A simulated clock stands for the passing of time, which a real server
 * would share. Without this, the app would take it for a wrong clock and correct every edit back to today.
 */
export function withServerClock(connect: Connect, now: () => number): Connect {
  return (loginToken, transport) => {
    const api = connect(loginToken, transport)
    const { listSections } = api
    api.listSections = async () => ({ ...(await listSections()), now: Math.floor(now()) })
    return api
  }
}
