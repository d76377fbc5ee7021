import { existsSync } from 'node:fs'
import path from 'node:path'

/** The headless shell comes first: it has no browser window to set up, so it opens a page several times as fast. */
const COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']

function findChromium(): string {
  const chosen = process.env.CHROMIUM_PATH
  const folders = process.env.PATH?.split(path.delimiter) ?? []
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => path.join(folder, command)))
  const found = (chosen ? [chosen] : onPath).find((file) => existsSync(file))
  if (!found) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its program file.')
  return found
}

export function chromiumOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
      // The headless shell would round each letter's width to whole pixels, which no phone does.
      '--font-render-hinting=none',
    ],
  }
}
