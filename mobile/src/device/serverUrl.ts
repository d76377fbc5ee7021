const HINT = 'Set it in mobile/.env, where every step of a native build finds it.'

function refuse(problem: string): never {
  throw new Error(`EXPO_PUBLIC_SERVER_URL, the address of your Tendfold server, ${problem}. ${HINT}`)
}

function parse(address: string): URL {
  try {
    return new URL(address)
  } catch {
    return refuse('is not a web address')
  }
}

/** Checks the build setting that names a release's server, and returns it without a final slash. */
export function releaseServerUrl(setting: string | undefined): string {
  const address = setting?.trim()
  if (!address) refuse('is not set')
  if (!/^https:\/\//i.test(address)) refuse('must start with https://, since a release sends nothing over plain http')
  const { origin, pathname, username, password, search, hash } = parse(address)
  if (username || password || search || hash) refuse('must have no user name, password, "?" or "#"')
  return origin + pathname.replace(/\/+$/, '')
}
