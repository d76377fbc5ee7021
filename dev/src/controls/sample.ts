import { currentVault } from '@tendfold/mobile/src/stores/sessionStore'
import { loadSampleFamily } from '../sample'
import { drawOnCanvas } from '../sample/drawOnCanvas'
import { clock } from '../standIns/clock'

export const sampleControls = {
  loadSampleFamily: async (): Promise<void> => loadSampleFamily(await currentVault(), clock, drawOnCanvas),
}
