import { rm } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import { bundleServer } from './bundle'

const DIST = fileURLToPath(new URL('../dist', import.meta.url))

await rm(DIST, { recursive: true, force: true })
console.log(`Built ${await bundleServer(DIST)}`)
