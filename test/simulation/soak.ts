import { fork } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { openHost } from './host'
import { playStory } from './story'

type Verdict = Awaited<ReturnType<typeof playStory>> & { seed: number }

const [first = 1, count = 1000, workers = 3, place = 0] = process.argv.slice(2).map(Number)

async function work() {
  let interrupted = false
  process.on('SIGINT', () => (interrupted = true))
  const host = await openHost()
  try {
    for (let seed = first + place; seed < first + count && process.connected && !interrupted; seed += workers) {
      const verdict: Verdict = { seed, ...(await playStory(host, seed)) }
      await new Promise((sent) => process.send!(verdict, sent))
    }
  } finally {
    await host.close()
  }
}

async function lead() {
  let passed = 0
  const exits = Array.from({ length: Math.min(workers, count) }, (_, index) => {
    const worker = fork(fileURLToPath(import.meta.url), [first, count, workers, index].map(String))
    worker.on('message', ({ seed, lines, faults }: Verdict) => {
      if (count === 1) console.log(lines.join('\n'))
      if (faults.length === 0) passed++
      else console.log(`seed ${seed}: ${faults.join('; ')}`)
    })
    return once(worker, 'close')
  })
  await Promise.all(exits)
  // The seeds of a worker that died count as failed.
  console.log(`${passed} passed, ${count - passed} failed`)
  process.exitCode = passed === count ? 0 : 1
}

if (![first, count, workers].every((value) => Number.isInteger(value) && value > 0)) {
  console.error('Usage: npm run soak -- [first seed] [count] [workers]. A count of 1 also prints the story.')
  process.exitCode = 2
} else await (process.argv.length > 5 ? work() : lead())
