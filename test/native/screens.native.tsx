import { expect, it } from '@jest/globals'
import { SECTION_KINDS } from '@tendfold/core/items'
import type { Words } from './hands'
import { type App, launch } from './launch'
import { nativeParentsOf } from './nativeParents'
import { openOtherPhone } from './otherPhone'
import { addAppointment, addRelative, attachPhoto, goHome, navigation, saveForm, startMedication } from './steps'

/** A button to tap, or anything else to do. */
type Step = Words | ((app: App) => unknown)

const hub = ['Ruth']
const medication = [...hub, /^Medical Log/, /^Lisinopril/]
const notes = [...hub, /^Medical Log/, (app: App) => app.tap('Notes', 'radio')]
const newReading = [...notes, 'Record a reading']
const appointment = [/^Cardiology/]
const scan = [...medication, 'Edit', (app: App) => app.native.photos.willPick(), 'Attach', 'Scan a document']
const paywall = [...hub, 'Share', 'Medical Log']
const typeQuestion = (app: App) => app.type('Add a question', 'Can she drive?')

/** For a screen that no tap reaches here: the release sells no plan, and nobody else has changed anything. */
const jumpTo = (route: string) => () => navigation().navigate(route, navigation().getCurrentRoute()!.params)
const pastPaywall = (way: Step[], route: string) => [...way, (app: App) => app.see('Share the care'), jumpTo(route)]

async function editWhatAnotherPhoneDeletes(app: App) {
  const tablet = await openOtherPhone(app)
  const item = await app.until(async () => {
    const medications = await tablet.itemsIn('medical', 'medication')
    expect(medications).toMatchObject([{ data: { notes: 'At night' } }])
    return medications[0]
  })
  app.system.network.isOnline = false
  await app.tap('Edit')
  await app.type('Notes', 'With food')
  await saveForm(app)
  await tablet.vault.save(item.sectionId, [{ op: 'delete', item }])
  await tablet.vault.sync()
  app.system.network.isOnline = true
  for (const activity of ['background', 'active'] as const) app.system.setActivity(activity)
}

/** The way from the home screen to each route. A new route needs a line here. */
const WAYS: Record<string, Step[]> = {
  Profiles: [],
  FamilyCalendar: ['See all'],
  ProfileHub: hub,
  ProfileEdit: [...hub, 'Edit profile'],
  ProfileSearch: [...hub, /^Search/],
  EmergencySummary: [...hub, /^Emergency summary/],
  Print: [...hub, 'Print'],
  Export: [...hub, 'Export'],
  RecentlyDeleted: [...hub, 'Recently deleted'],
  directory: [...hub, /^Directory/],
  medical: [...hub, /^Medical Log/],
  financial: [...hub, /^Financial Vault/],
  calendar: [...hub, /^Calendar/],
  tasks: [...hub, /^Care Tasks/],
  documents: [...hub, /^Document Vault/],
  ItemDetail: medication,
  TableImport: [...hub, /^Directory/, 'More', 'Import a table'],
  ItemEdit: [...medication, 'Edit'],
  LogEntryEdit: [...notes, 'Write a note'],
  ReadingTable: [...newReading, (app) => app.type('Reading', '120/80'), 'Save', 'Blood pressure over time'],
  DoseEdit: [...medication, 'Change dose'],
  DoseTimes: [...hub, /^Medical Log/, 'Set the times of all medications'],
  Viewer: [...medication, /^Open .* · /],
  IncomingFile: [(app) => app.system.openLink('file:///Inbox/gone.pdf')],
  Scan: scan,
  Preview: [...scan, /^Enlarge/],
  Appointment: appointment,
  AppointmentEdit: [...appointment, 'Edit'],
  VisitNotesEdit: [...appointment, /^Write visit notes/],
  QuestionEdit: [...appointment, typeQuestion, 'Add this question', /^Correct or remove/],
  CalendarImport: [...hub, /^Calendar/, 'More', 'Import a calendar file'],
  Paywall: paywall,
  ProfileShare: [...hub, 'Share'],
  Share: pastPaywall(paywall, 'Share'),
  Invite: pastPaywall([...hub, 'Share', 'Invite someone'], 'Invite'),
  AcceptInvitation: [(app) => app.system.openLink('tendfold://invite#cut')],
  WhatChanged: [jumpTo('WhatChanged')],
  EarlierVersions: [...medication, 'Edit', (app) => app.type('Notes', 'At night'), saveForm, 'Earlier versions'],
  Settings: ['Settings'],
  ManagePlan: ['Settings', /^Manage plan/],
  RecoveryCode: ['Settings', /^Recovery code/],
  Restore: ['Settings', 'I have a recovery code'],
  ReplaceCode: ['Settings', /^Replace my recovery code/],
  EraseAccount: ['Settings', 'Erase my account'],
  // Last, because it deletes the medication that other ways lead through.
  Notices: [...medication, editWhatAnotherPhoneDeletes, /change was not saved/],
}

it('opens every screen', async () => {
  const app = await launch()
  await addRelative(app)
  const { routeNames } = navigation().getRootState()
  const routes = routeNames.flatMap((name) => (name === 'Sections' ? SECTION_KINDS : name))
  expect(Object.keys(WAYS).sort()).toEqual(routes.sort())

  await addAppointment(app)
  await goHome(app)
  await app.tap('Ruth')
  await startMedication(app)
  await attachPhoto(app)
  await saveForm(app)

  const failures: Record<string, string> = {}
  for (const [route, steps] of Object.entries(WAYS)) {
    try {
      await goHome(app)
      for (const step of steps) await (typeof step === 'function' ? step(app) : app.tap(step))
      await app.until(() =>
        expect([navigation().getCurrentRoute()?.name, app.shows('Opening…')]).toEqual([route, false])
      )
    } catch (error) {
      failures[route] = error.message
    }
    // A screen that crashes takes the navigator with it.
    if (!navigation().isReady()) break
  }
  expect(failures).toEqual({})
})

it('leaves the navigation stack in its native parent when a sheet opens', async () => {
  const app = await launch()
  await app.tap('Add the first relative')
  const parentsOfStack = () => nativeParentsOf(app.screen.UNSAFE_getByType('RNSScreenStack'))
  const before = parentsOfStack()
  expect(before).not.toEqual([])

  await app.tap('Add a photo')
  await app.see('Take a photo')
  expect(parentsOfStack()).toEqual(before)
})
