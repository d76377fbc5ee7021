// Each native module refuses, fails and hangs once. A launch is slow, so each test takes one app through many faults.
import { expect, it, jest } from '@jest/globals'
import { type App, launch, platform } from './launch'
import { createNativeModules } from './modules'
import { addRelative, attachPhoto, saveAppointment, saveForm, startAppointment, startMedication } from './steps'

const ERRORS = ['refuse', 'fail'] as const
const FAULTS = [...ERRORS, 'hang'] as const
const DID_NOT_WORK = 'That did not work. Please try again.'
const NOT_STORED = /^This phone could not store that/
const isAndroid = platform === 'android'

/** Spoils the next call of a native function, and waits until `act` has led the app to make it. */
async function spoil(app: App, name: string, fault: (typeof FAULTS)[number], act: () => unknown) {
  // The last fault's toast would stay for seconds, and pass for this one's.
  jest.requireActual('../../mobile/src/stores/overlayStore').useOverlayStore.setState({ toast: null })
  const call = app.native.once(name, fault)
  await act()
  await app.until(() => expect({ name, wasReached: call.wasReached }).toEqual({ name, wasReached: true }))
  return call
}

async function tapAll(app: App, ...names: (string | RegExp)[]) {
  for (const name of names) await app.tap(name)
}

async function launchInto(...names: (string | RegExp)[]) {
  const app = await launch()
  await addRelative(app)
  await tapAll(app, ...names)
  return app
}

it('says when a file could not be picked, prepared or shown, and keeps the form and its other files', async () => {
  const app = await launchInto()
  const { native } = app
  await startMedication(app)

  if (isAndroid) native.once('ExponentImagePicker.getPendingResultAsync', 'fail')
  native.photos.cameraPermission.answer = 'denied'
  await tapAll(app, 'Attach', 'Take a photo')
  await app.see('Access to the camera is off')
  await app.tap('Choose a file')

  native.photos.willPick()
  native.documents.willPick({
    name: 'Leaflet.pdf',
    mimeType: 'application/pdf',
    bytes: Buffer.from('%PDF-1.4 leaflet\nstartxref\n9\n%%EOF'),
  })
  for (const [source, name] of [
    ['Photo library', 'ExponentImagePicker.launchImageLibraryAsync'],
    ['PDF or file', 'ExpoDocumentPicker.getDocumentAsync'],
  ]) {
    for (const fault of FAULTS) {
      const call = await spoil(app, name, fault, () => tapAll(app, 'Attach', source))
      await (fault === 'hang' ? app.findDisabled('Attach') : app.see(DID_NOT_WORK))
      call.release()
    }
  }
  await app.see('Leaflet')

  for (const fault of FAULTS) {
    native.photos.willPick()
    const call = await spoil(app, 'ExpoImageManipulator.saveAsync', fault, () => tapAll(app, 'Attach', 'Photo library'))
    if (fault === 'hang') {
      await app.tap('Save')
      await app.see(/^A file was still being attached/)
      call.release()
    } else {
      await app.see(/is not a picture that this phone can read/)
      await app.tap('Dismiss')
    }
  }
  await app.find('Attach')
  expect([...native.disk.plainFiles(), ...native.images.unreleased]).toEqual([])
  await saveForm(app)
  await app.until(() => expect(app.screen.queryAllByLabelText(/^Open .* · /)).toHaveLength(3))

  for (const fault of FAULTS) {
    const viewer = isAndroid ? 'ExpoIntentLauncher.startActivity' : 'ExpoPrint.print'
    await spoil(app, viewer, fault, () => app.tap(/^Open Leaflet/))
    if (fault !== 'hang') await app.see(/^“Leaflet.pdf” could not be opened/)
  }
  await app.see(/10 mg/)
  await app.tap('Edit')
  await app.seeInField('Lisinopril')
})

it('keeps a form through faults in storing, and what it saved through faults at launch', async () => {
  let app = await launchInto()
  const { native } = app
  await startMedication(app)
  await attachPhoto(app)
  await app.find('Attach')

  for (const [name, message] of [
    ['ExpoCryptoAES.encryptAsync', DID_NOT_WORK],
    ['FileSystem.write', NOT_STORED],
    ['ExpoCrypto.getRandomValues', DID_NOT_WORK],
    ['ExpoSQLite.execAsync', NOT_STORED],
  ] as const) {
    for (const fault of ERRORS) {
      const calls = native.untilReleased(name, fault)
      await app.tap('Save')
      await app.until(() => expect([name, app.shows(message)]).toEqual([name, true]))
      calls.release()
    }
  }
  const slowDisk = await spoil(app, 'FileSystem.move', 'hang', () => app.tap('Save'))
  await app.findDisabled('Save')
  await spoil(app, 'FileSystem.start', 'hang', slowDisk.release)
  await app.find('Edit')

  const keys = new Map(native.keychain)
  app.quit()
  native.disk.makeFolder(native.disk.temporary)
  const sweep = native.once('FileSystem.listAsRecords', 'fail')
  native.once('ExpoSQLite.initAsync', 'fail')
  app = await launch({ native })
  await app.see('Tendfold could not open')
  await app.until(() => expect([sweep.wasReached, app.system.splash.isShown]).toEqual([true, false]))
  const needed = ['ExpoSQLite.prepareAsync', 'ExpoSecureStore.getValueWithKeyAsync', 'ExpoCryptoAES.import']
  for (const name of [...needed, 'ExpoLocalization.getLocales']) {
    for (const fault of ERRORS) {
      await spoil(app, name, fault, () => app.tap('Try again'))
      await app.see('Tendfold could not open')
    }
  }
  const slowCalls = new Set(needed.map((name) => native.once(name, 'hang')))
  await app.tap('Try again')
  await app.until(() => {
    for (const call of slowCalls) if (call.wasReached && slowCalls.delete(call)) call.release()
    expect(slowCalls.size).toBe(0)
  })

  await tapAll(app, /^Ruth/, /^Medical Log/)
  await app.find(/^Lisinopril/)
  expect(app.screen.queryAllByRole('button', { name: /^Lisinopril/ })).toHaveLength(1)
  await app.tap(/^Lisinopril/)
  await app.see(/10 mg/)
  await app.find(/^Open Photo/)
  expect(native.keychain).toEqual(keys)
  await app.until(() => expect(app.shows(/Only on this phone|Sending…/)).toBe(false))
})

it('says when a reminder or a calendar copy was not taken, and then makes each once', async () => {
  const app = await launchInto()
  const { notifications, calendar } = app.native
  await startAppointment(app)
  await saveAppointment(app)
  await app.tap('Copy to your phone’s calendar', 'switch')
  await app.tap('Only this appointment')
  await app.tap(/^Personal/, 'radio')

  const expectOneOfEach = () =>
    app.until(() => {
      expect([notifications.scheduled().length, calendar.events().length]).toEqual([1, 1])
      expect(app.shows(/did not accept/)).toBe(false)
    })
  await expectOneOfEach()

  for (const [name, notice, unaffected] of [
    ['ExpoNotificationScheduler.scheduleNotificationAsync', 'Reminders cannot ring', calendar.events],
    ['ExpoCalendar.saveEventAsync', 'Not copied to your phone’s calendar', notifications.scheduled],
  ] as const) {
    for (const fault of FAULTS) {
      // The fault lasts, because the app may try again by itself before the notice has been seen.
      const calls = app.native.untilReleased(name, fault)
      notifications.loseAll()
      calendar.loseAll()
      app.system.setActivity('active')
      await app.until(() => expect([name, calls.wasReached, unaffected().length]).toEqual([name, true, 1]))
      if (fault === 'hang') calls.release()
      else {
        await app.see(notice)
        const tryAgain = await app.find('Try again')
        calls.release()
        app.fireEvent.press(tryAgain)
      }
      await expectOneOfEach()
    }
  }

  notifications.permission.status = calendar.permission.status = 'denied'
  notifications.permission.prompts = calendar.permission.prompts = 2
  app.system.setActivity('active')
  await app.see(/^Notifications from Tendfold are turned off/)
  await app.see(/^Tendfold no longer has permission to use the calendar/)
})

it('lets nobody in when the device check goes wrong, and hides the app again after a fault', async () => {
  let app = await launchInto('Back', 'Settings')
  const { native } = app
  const hiding = `ExpoScreenCapture.${isAndroid ? 'preventScreenCapture' : 'enableAppSwitcherProtection'}`
  const comeBack = () => ['background', 'active'].forEach(app.system.setActivity)
  await spoil(app, hiding, 'refuse', () => app.tap('App lock', 'switch'))
  await spoil(app, hiding, 'fail', comeBack)
  const slow = await spoil(app, hiding, 'hang', comeBack)
  slow.release()
  await app.until(() => expect(native.screenCapture).toEqual({ isPrevented: isAndroid, isSwitcherBlurred: !isAndroid }))

  native.deviceCheck.nextErrors.push('lockout')
  app = await launch({ native })
  await app.until(() => expect(native.deviceCheck.nextErrors).toEqual([]))
  for (const name of ['ExpoLocalAuthentication.getEnrolledLevelAsync', 'ExpoLocalAuthentication.authenticateAsync']) {
    for (const fault of ERRORS) await spoil(app, name, fault, () => app.tap('Unlock'))
  }
  const prompt = await spoil(app, 'ExpoLocalAuthentication.authenticateAsync', 'hang', () => app.tap('Unlock'))
  expect([app.shows('Tendfold is locked'), app.shows(/Ruth/)]).toEqual([true, false])
  prompt.release()
  await app.see('Ruth')
})

it('says when a password was not copied or a PDF was not made or sent, and can try again', async () => {
  const app = await launchInto(/^Financial Vault/, /^Add an? /, 'Account')
  const { native } = app
  await app.type('Institution', 'Harbor Bank')
  await app.type('Account number', '00447100')
  await app.type('Password', 'Tulip42')
  await saveForm(app)

  for (const fault of FAULTS) {
    const call = await spoil(app, 'SecretClipboard.copyAsync', fault, () => app.tap('Copy: Password'))
    if (fault !== 'hang') await app.see(DID_NOT_WORK)
    expect([native.clipboard.text, app.shows(/^Copied/)]).toEqual(['', false])
    call.release()
  }
  await app.see(/^Copied/)
  expect(native.clipboard).toEqual({ text: 'Tulip42', lifetimeMs: 60_000 })

  await tapAll(app, 'Back', 'More', 'Export this section')
  for (const label of ['Password for the PDF', 'Password again']) await app.type(label, 'quiet harbor lamp')
  for (const fault of ERRORS) {
    await spoil(app, 'ExpoPrint.printToFileAsync', fault, () => app.tap('Export'))
    await app.see(/^The PDF could not be made/)
  }
  const printing = await spoil(app, 'ExpoPrint.printToFileAsync', 'hang', () => app.tap('Export'))
  await app.see('Laying out the pages…')

  const send = () => app.tap('Send or save the PDF')
  for (const fault of FAULTS) {
    const call = await spoil(app, 'ExpoSharing.shareAsync', fault, fault === 'refuse' ? printing.release : send)
    await (fault === 'hang' ? app.findDisabled('Send or save the PDF') : app.see(/^The PDF could not be handed over/))
    call.release()
  }
  await app.until(() => expect(native.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]))
})

it('asks for the background task again at each launch, and lets the task make up for a launch that failed', async () => {
  const native = createNativeModules(platform)
  for (const [name, fault] of [
    ['ExpoBackgroundTask.registerTaskAsync', 'refuse'],
    ['ExpoTaskManager.isTaskRegisteredAsync', 'fail'],
    ['ExpoBackgroundTask.getStatusAsync', 'hang'],
  ] as const) {
    const call = native.once(name, fault)
    const app = await launch({ native })
    await app.see('Add the first relative')
    expect([call.wasReached, native.backgroundTask.registered.size]).toEqual([true, 0])
  }

  // As when the system starts the app before the phone's first unlock.
  const opening = native.once('ExpoSQLite.initAsync', 'refuse')
  const app = await launch({ native, activity: 'background' })
  await app.until(() => expect([opening.wasReached, native.backgroundTask.registered.size]).toEqual([true, 1]))
  native.once('ExpoSQLite.initAsync', 'fail')
  expect(await native.backgroundTask.run()).toBe('failed')
  expect(await native.backgroundTask.run()).toBe('success')
})
