import type { Browser, BrowserContextOptions, Page } from '@playwright/test'
import type { Vault } from '@tendfold/core/vault'
import type { Services } from '@tendfold/mobile/src/device/services'
import type { PhoneControls } from '../../../dev/src/controls'
import type { SampleFile } from './sampleFiles'
import { storedBytes } from './storedBytes'

/** A Friday. Every phone's clock starts here and runs on, so tests pass on any date. */
export const START = '2027-01-08T09:00:00-05:00'

export interface PhoneOptions extends Omit<BrowserContextOptions, 'timezoneId'> {
  timeZone?: string
  /** Milliseconds since 1970, or an ISO time with its offset. */
  now?: number | string
  /** Shows the frame and the dev panel. Without them, all that a locator can find belongs to the app. */
  panel?: boolean
  /** Makes it a second device of the person who owns that phone. */
  sameAccountAs?: Pick<RemoteControls, 'secureStore'>
}

export interface Site {
  browser: Browser
  appUrl: string
  serverUrl: string
  onPageError(error: Error): void
}

type RemoteControls = {
  [Name in keyof PhoneControls]: (
    ...args: Parameters<PhoneControls[Name]>
  ) => Promise<Awaited<ReturnType<PhoneControls[Name]>>>
}

async function remoteControls(page: Page) {
  const names = await page.evaluate(() => Object.keys(window.simulatedPhone))
  const call = (name: string, ...args: unknown[]) =>
    page.evaluate(({ name, args }) => Reflect.get(window.simulatedPhone, name)(...args), { name, args })
  return Object.fromEntries(names.map((name) => [name, call.bind(null, name)])) as RemoteControls
}

/** `work` runs inside the page, so it sees none of the test's variables: hand them in as `input`. */
function inPage<Subject>(page: Page, find: () => Subject | Promise<Subject>) {
  return async <Result, Input>(work: (subject: Subject, input: Input) => Result, input?: Input) => {
    const subject = await page.evaluateHandle(find)
    return (await subject.evaluate(work as never, input)) as Awaited<Result>
  }
}

/** Waits for the app's first screen after `navigate`, and fails at once if the app crashes on the way. */
async function launch(page: Page, navigate: () => Promise<unknown>) {
  let onCrash!: (error: Error) => void
  const crashed = new Promise((_, reject) => page.on('pageerror', (onCrash = reject)))
  const ready = Promise.all([page.waitForEvent('load', { timeout: 60_000 }), navigate()]).then(() =>
    page.waitForFunction(() => window.simulatedPhone?.isReady())
  )
  await Promise.race([ready, crashed]).finally(() => page.off('pageerror', onCrash))
}

/** A simulated phone in a browser context of its own, with every control of `dev/src/controls` as a method. */
export async function launchPhone(site: Site, name: string, options: PhoneOptions = {}) {
  const { timeZone, now = START, panel = false, sameAccountAs, ...contextOptions } = options
  const context = await site.browser.newContext({ ...contextOptions, ...(timeZone && { timezoneId: timeZone }) })
  context.on('weberror', (webError) => site.onPageError(webError.error()))
  await context.addInitScript((setup) => (window.simulatedPhoneSetup = setup), {
    serverUrl: site.serverUrl,
    printerUrl: process.env.E2E_PRINTER_URL,
    startAt: new Date(now).getTime(),
  })
  const page = await context.newPage()
  const query = new URLSearchParams({ device: name, panel: panel ? 'on' : 'off' })
  await launch(page, () => page.goto(`${site.appUrl}/?${query}`))
  const controls = await remoteControls(page)
  const secureStore = await sameAccountAs?.secureStore()
  if (secureStore) await launch(page, () => controls.resetWithSecureStore(secureStore))

  return {
    ...controls,
    page,
    reminderBanner: page.getByTestId('reminder-banner'),
    /** Closes the app and starts it again. */
    reload: () => launch(page, () => page.reload()),
    reset: () => launch(page, controls.reset),
    resetWithSecureStore: (entries: Record<string, string>) =>
      launch(page, () => controls.resetWithSecureStore(entries)),
    loseSecureStore: () => launch(page, controls.loseSecureStore),
    launchFromReminder: (id: string) => launch(page, () => controls.launchFromReminder(id)),
    launchFromLink: (message: string) => launch(page, () => controls.launchFromLink(message)),
    /** Resolves once records, files, reminders and the calendar copy are up to date, as far as the network allows. */
    sync: controls.runBackgroundTask,
    withVault: inPage<Vault>(page, () => window.simulatedPhone.currentVault()),
    withServices: inPage<Services>(page, () => window.simulatedPhone.services),
    storedBytes: () => storedBytes(page),
    /** Runs `open`, and answers the camera, photo or file picker that it brings up. No files means Cancel. */
    async answerPicker(files: SampleFile | SampleFile[], open: () => Promise<unknown>) {
      await Promise.all([page.waitForEvent('filechooser').then((chooser) => chooser.setFiles(files)), open()])
    },
  }
}

export type Phone = Awaited<ReturnType<typeof launchPhone>>
