/** What the app is built with. A release accepts only https, while the test's server speaks http on a local port. */
export const SERVER_URL = 'https://tendfold.example'

// Kept now, because a launch replaces the global with the phone's own.
const nodeFetch = globalThis.fetch

/** `fetch` for the native side. It reaches the test's server, and no other address. */
export async function reachServer(url: string, request?: RequestInit) {
  if (!url.startsWith(`${SERVER_URL}/`)) throw new Error(`The app may only call its own server, not ${url}`)
  return nodeFetch(process.env.NATIVE_BACKEND_URL + url.slice(SERVER_URL.length), request)
}
