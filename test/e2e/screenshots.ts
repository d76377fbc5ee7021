// Draws the README's pictures into docs/screenshots. Run `npm run screenshots`.
import { createCanvas, loadImage } from '@napi-rs/canvas'
import { mkdir, writeFile } from 'node:fs/promises'
import { expect, test } from './support'
import { FAMILY_TOUR, walk, type Stop } from './support/tour'

const FOLDER = new URL('../../docs/screenshots/', import.meta.url)
const GAP = 24
const PICTURES = {
  phones: { width: 390, height: 780, stops: ['home', 'hub', 'emergency summary', 'month', 'appointment'] },
  tablet: { width: 1024, height: 700, stops: ['Directory', 'appointment'] },
}

function leadingTo(wanted: string[], stops: Stop[]): Stop[] {
  return stops.flatMap(([name, way, ...onward]): Stop[] => {
    const kept = leadingTo(wanted, onward)
    return wanted.includes(name) || kept.length > 0 ? [[name, way, ...kept]] : []
  })
}

for (const [picture, { width, height, stops }] of Object.entries(PICTURES)) {
  test(picture, async ({ openPhone }) => {
    const phone = await openPhone('main', { viewport: { width, height }, deviceScaleFactor: 2 })
    await phone.setPermission('notifications', 'granted')
    await phone.loadSampleFamily()
    await phone.withVault((vault) => vault.updateSettings({ recoveryCodeSaved: true }))
    await phone.sync()

    const canvas = createCanvas(stops.length * (width + GAP), height + GAP)
    const pen = Object.assign(canvas.getContext('2d'), { lineWidth: 6, strokeStyle: '#CBD8D5' })
    const missing = new Set(stops)
    await walk(phone, leadingTo(stops, FAMILY_TOUR), async (name) => {
      if (!missing.delete(name)) return
      const place = [stops.indexOf(name) * (width + GAP) + GAP / 2, GAP / 2, width, height] as const
      // The sample has a chore that rings as the clock starts, and its banner would hide the header.
      await phone.page.addStyleTag({ content: ':has(> [data-testid=reminder-banner]) { display: none !important }' })
      const screen = await loadImage(await phone.page.screenshot())
      pen.save()
      pen.beginPath()
      pen.roundRect(...place, 28)
      pen.stroke()
      pen.clip()
      pen.drawImage(screen, ...place)
      pen.restore()
    })
    expect([...missing]).toEqual([])

    await mkdir(FOLDER, { recursive: true })
    await writeFile(new URL(`${picture}.webp`, FOLDER), await canvas.encode('webp', 88))
  })
}
