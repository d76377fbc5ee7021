import { expect, sampleJpeg, test } from './support'
import {
  attach,
  expectPixels,
  openMedication,
  picture,
  savedFiles,
  saveForm,
  startMedication,
  thumbnails,
  viewedFile,
} from './support/attachments'
import { LATITUDE, withCameraTags } from './support/locationTag'
import { button, heading, shown } from './support/screen'

test('a photo zooms and moves by button and by touch, and follows a resized window', async ({ openPhone }) => {
  const phone = await openPhone('touch', { hasTouch: true, viewport: { width: 400, height: 800 } })
  const { page } = phone
  await startMedication(phone)
  await saveForm(phone)
  await attach(phone, 'Photo library', [await sampleJpeg(page), await sampleJpeg(page, { name: 'box.jpg' })])
  await expect(savedFiles(phone)).toHaveCount(2)
  await button(page, /^Open label.jpg/).click()
  const measure = (side) => expect.poll(async () => Math.round((await picture(phone, 'label.jpg').boundingBox())[side]))
  await measure('height').toBe(300)

  await button(page, 'Zoom in').click()
  await measure('width').toBe(800)
  await button(page, 'Look right').click()
  await measure('x').toBe(-400)
  await button(page, 'Zoom out').click()
  await measure('width').toBe(400)

  const input = await page.context().newCDPSession(page)
  async function slide(...fingers) {
    for (let step = 0; step <= 8; step++) {
      const touchPoints = fingers.map(([from, to], id) => ({ id, x: from + ((to - from) * step) / 8, y: 360 }))
      await input.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints })
    }
    await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  }
  await page.mouse.dblclick(200, 360)
  await measure('width').toBe(1600)
  await expect(button(page, 'Zoom in')).toBeDisabled()
  await slide([100, 300])
  await measure('x').toBeGreaterThan(-500)
  await slide([40, 120], [360, 280])
  await measure('width').toBeLessThan(1200)

  await page.setViewportSize({ width: 640, height: 800 })
  await measure('width').toBe(640)
  await expect(button(page, 'Previous photo')).toBeDisabled()
  await button(page, 'Next photo').click()
  await expect(picture(phone, 'box.jpg')).toBeVisible()
  await expect(shown(page, 'Photo 2 of 2')).toBeVisible()
})

test('a tagged photo is upright and has no location, whichever way it comes in', async ({ phone }) => {
  const tagged = withCameraTags(await sampleJpeg(phone.page))
  const tagsIn = ({ buffer }) => ['Exif', LATITUDE].filter((tag) => buffer.includes(tag))
  expect(tagsIn(tagged)).toHaveLength(2)
  await startMedication(phone)
  for (const [source, name, mimeType] of [
    ['Photo library', 'a.jpg', 'image/jpeg'],
    ['PDF or file', 'b.JPEG', 'image/jpeg'],
    ['PDF or file', 'c', 'application/octet-stream'],
  ]) {
    await attach(phone, source, { ...tagged, name, mimeType })
    await button(phone.page, new RegExp(`^Open ${name[0]}.jpg.*Added when you save`)).click()
    await expectPixels(picture(phone, `${name[0]}.jpg`), [600, 800])
    expect(tagsIn(await viewedFile(phone, button(phone.page, 'Open in another app')))).toEqual([])
    await button(phone.page, 'Back').click()
  }
})

test('two phones say where a photo is on its way, and only the viewer decrypts it', async ({ phone, openPhone }) => {
  async function holdFiles({ page }) {
    let release
    const released = new Promise((resolve) => (release = resolve))
    await page.route(/\/attachments\/./, (route) => released.then(() => route.continue()))
    return release
  }
  await startMedication(phone)
  await attach(phone, 'Photo library', await sampleJpeg(phone.page))
  const letSend = await holdFiles(phone)
  await saveForm(phone)
  await expect(savedFiles(phone)).toContainText('Sending… 0%')

  const tablet = await openPhone('tablet', { sameAccountAs: phone })
  const reads = await tablet.page.evaluateHandle(() => {
    const [counts, { files }] = [new Map(), window.simulatedPhone.services]
    const readFile = files.read
    files.read = (id) => counts.set(id, (counts.get(id) ?? 0) + 1) && readFile(id)
    return counts
  })
  // Each download is read once, to check that it is whole. Any further read is for the screen.
  const countShown = () => reads.evaluate((counts) => [...counts.values()].filter((count) => count > 1).length)
  const letArrive = await holdFiles(tablet)
  await openMedication(tablet)
  await expect(savedFiles(tablet)).toContainText('Not on this phone yet')
  await savedFiles(tablet).click()
  await expect(heading(tablet.page, 'Not here yet')).toBeVisible()

  letSend()
  await expect(savedFiles(phone)).toHaveText(/KB$/)
  const synced = tablet.sync()
  await expect(shown(tablet.page, 'Arriving… 0%')).toBeVisible()
  await button(tablet.page, 'Back').click()
  letArrive()
  await synced
  await expectPixels(thumbnails(tablet), [480, 360])
  expect(await countShown()).toBe(1)

  await savedFiles(tablet).click()
  await expectPixels(picture(tablet, 'label.jpg'), [800, 600])
  expect(await countShown()).toBe(2)
})
