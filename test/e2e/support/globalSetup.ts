import { serveWebBuild } from './webBuild'

export default async function globalSetup() {
  const build = await serveWebBuild()
  process.env.E2E_APP_URL = build.url
  return build.stop
}
