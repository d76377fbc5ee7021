import { startPrintService } from '../../../dev/printing/service'
import { serveWebBuild } from './webBuild'

export default async function globalSetup() {
  const build = await serveWebBuild()
  process.env.E2E_APP_URL = build.url
  const printService = await startPrintService([build.url])
  process.env.E2E_PRINTER_URL = printService.url
  return () => Promise.all([build.stop(), printService.stop()])
}
