import { expect, sampleJpeg, samplePdf, START, test } from './support'

const HOUR = 3_600_000

test('the database keeps whole transactions, before and after it is compacted', async ({ phone }) => {
  await phone.withServices(({ database }) =>
    database.transact([
      { sql: 'CREATE TABLE trial (id INTEGER PRIMARY KEY, body TEXT)', rows: [[]] },
      { sql: 'INSERT INTO trial VALUES (?, ?)', rows: Array.from({ length: 2000 }, (_, id) => [id, 'x'.repeat(300)]) },
    ])
  )
  await expect.poll(async () => (await phone.storedBytes()).includes('SQLite format 3')).toBe(true)
  await phone.withServices(({ database }) =>
    database.transact([{ sql: 'DELETE FROM trial WHERE id < ?', rows: [[5]] }])
  )
  await expect(
    phone.withServices(({ database }) =>
      database.transact([{ sql: 'INSERT INTO trial (id) VALUES (?)', rows: [[9000], [10]] }])
    )
  ).rejects.toThrow('UNIQUE')

  const count = () => phone.withServices(({ database }) => database.query('SELECT count(*) AS n FROM trial'))
  expect(await count()).toEqual([{ n: 1995 }])
  await phone.reload()
  expect(await count()).toEqual([{ n: 1995 }])
  await phone.reset()
  await expect(count()).rejects.toThrow('no such table')
})

test('the key store has a phone’s rules, and can be lost', async ({ phone }) => {
  await expect(phone.withServices(({ keyStore }) => keyStore.set('a:b', 'x'))).rejects.toThrow('only letters')
  await expect(phone.withServices(({ keyStore }) => keyStore.set('a', 'é'.repeat(1025)))).rejects.toThrow('2048')
  await phone.withServices(({ keyStore }) => keyStore.set('trial', 'kept'))
  await phone.reload()
  expect(await phone.withServices(({ keyStore }) => keyStore.get('trial'))).toBe('kept')
  await phone.loseSecureStore()
  expect(await phone.withServices(({ keyStore }) => keyStore.get('trial'))).toBeNull()
})

test('the soonest 64 reminders are kept, and ring when the clock passes them', async ({ phone }) => {
  // Without its key the app stays shut, and does not cancel reminders that are not its own.
  await phone.loseSecureStore()
  await phone.withServices(async ({ notifier, clock }) => {
    await notifier.requestPermission()
    for (let hour = 70; hour > 0; hour--)
      await notifier.schedule(`r${hour}`, clock.now() + hour * 3_600_000, `Hour ${hour}`)
  })
  const scheduled = await phone.scheduledReminders()
  expect(scheduled.map(({ id }) => id)).toEqual(Array.from({ length: 64 }, (_, index) => `r${index + 1}`))

  await phone.reload()
  await phone.setClock(scheduled[0]!.at - 500)
  await expect(phone.reminderBanner).toContainText('Hour 1')
  const [opened] = await Promise.all([
    phone.page.evaluate(() => new Promise((resolve) => window.simulatedPhone.services.notifier.onOpen(resolve))),
    phone.reminderBanner.click(),
  ])
  expect(opened).toBe('r1')

  await phone.advanceClock(1.5 * HOUR)
  await phone.setPermission('notifications', 'denied')
  await phone.advanceClock(HOUR)
  expect((await phone.deliveredReminders()).map(({ id }) => id)).toEqual(['r2'])
})

test('the device calendar refuses until permission is given', async ({ phone }) => {
  const calendars = () => phone.withServices(({ deviceCalendar }) => deviceCalendar.calendars())
  await phone.setPermission('calendar', 'denyOnAsk')
  expect(await phone.withServices(({ deviceCalendar }) => deviceCalendar.requestPermission())).toBe('denied')
  await expect(calendars()).rejects.toThrow('permission')
  await phone.setPermission('calendar', 'granted')
  expect(await calendars()).toHaveLength(3)
})

test('a picked photo is scaled and turned; a picker can be cancelled or denied', async ({ phone }) => {
  await phone.answerPicker(await sampleJpeg(phone.page), async () => {
    const jpeg = await phone.withServices(async ({ pickers, images }) => {
      const [photo] = await pickers.files()
      const { bytes, ...size } = await images.toJpeg(photo!.uri, { maxSide: 400, quality: 0.8, quarterTurns: 1 })
      return { ...size, start: [...bytes.slice(0, 2)] }
    })
    expect(jpeg).toEqual({ width: 300, height: 400, start: [0xff, 0xd8] })
  })
  expect(await phone.temporaryFiles()).toEqual(['label.jpg'])

  const takePhoto = () => phone.withServices(({ pickers }) => pickers.camera())
  await phone.answerPicker([], async () => expect(await takePhoto()).toEqual([]))
  await phone.setPermission('camera', 'denied')
  expect(await takePhoto()).toBe('denied')
})

test('a PDF opens in a tab, and a page or drawing that could run a script is downloaded', async ({ phone }) => {
  const viewPicked = () =>
    phone.withServices(async ({ pickers, outside }) => {
      const [file] = await pickers.files()
      await outside.viewFile({ ...file!, bytes: await file!.read() })
    })
  for (const [name, mimeType] of [
    ['page.html', 'text/html'],
    ['drawing.svg', 'image/svg+xml'],
  ] as const) {
    const download = phone.page.waitForEvent('download')
    await phone.answerPicker({ name, mimeType, buffer: Buffer.from('<p>Hello</p>') }, viewPicked)
    expect((await download).suggestedFilename()).toBe(name)
  }
  expect(phone.page.context().pages()).toHaveLength(1)

  await phone.answerPicker(await samplePdf(), viewPicked)
  await expect.poll(() => phone.page.context().pages().length).toBe(2)
})

test('an offline phone cannot reach the server, even after a reload', async ({ phone, server }) => {
  const register = () =>
    phone.withServices(({ connect, files }) =>
      connect('5a'.repeat(32), files)
        .register()
        .then(
          () => 'registered',
          (error) => error.code
        )
    )
  await phone.setOffline(true)
  await phone.reload()
  expect(await register()).toBe('unreachable')

  const before = await server.databaseDump()
  await phone.setOffline(false)
  expect(await register()).toBe('registered')
  expect((await server.databaseDump()).length).toBeGreaterThan(before.length)
  expect(server.log()).toContain('/accounts')
})

test('time zone and region come from the browser', async ({ openPhone }) => {
  const phone = await openPhone('jonas', { locale: 'de-DE', timeZone: 'Europe/Berlin' })
  expect(await phone.withServices(({ clock, region }) => [clock.timeZone(), region()])).toEqual([
    'Europe/Berlin',
    { locale: 'de-DE', country: 'DE', uses24HourClock: true, firstWeekday: 1 },
  ])
  expect(await phone.now()).toBeGreaterThan(Date.parse(START))
})

test('a file travels through the server to a second device, and the harness can see each store', async ({
  phone,
  openPhone,
  server,
}) => {
  const text = 'Ruth’s advance directive. '.repeat(4000)
  const sectionId = await phone.withVault(async (vault, text) => {
    await vault.createProfile({ displayName: 'Ruth', timeZone: 'America/New_York' })
    const { id } = vault.store.getState().relatives[0]!.sections.directory!
    const parentId = vault.newId()
    const bytes = new TextEncoder().encode(text)
    await vault.save(id, [
      { op: 'put', id: parentId, type: 'contact', data: { name: 'Dr. Mehta', category: 'doctor' } },
      { op: 'attach', parentId, file: { kind: 'file', fileName: 'note.txt', mimeType: 'text/plain', bytes } },
    ])
    return id
  }, text)
  await phone.sync()

  const tablet = await openPhone('tablet', { sameAccountAs: phone })
  await tablet.sync()
  await tablet.setOffline(true)
  await tablet.reload()
  const received = await tablet.withVault(async (vault, sectionId) => {
    await vault.load(sectionId)
    const entries = [...vault.store.getState().contents[sectionId]!.entries.values()]
    return new TextDecoder().decode(
      await vault.readFile(
        entries.find((entry) => entry.type === 'attachment')!,
        'file'
      )
    )
  }, sectionId)
  expect(received).toBe(text)

  expect((await server.databaseDump()).includes(sectionId)).toBe(true)
  expect((await server.blobBytes()).length).toBeGreaterThan(text.length)
  await tablet.withServices(({ files }) => files.write('trial', new TextEncoder().encode('left in the clear')))
  const stored = await tablet.storedBytes()
  expect([sectionId, 'left in the clear', 'Book club'].filter((known) => !stored.includes(known))).toEqual([])
})
