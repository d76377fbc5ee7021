import { createCipheriv, createHash } from 'node:crypto'

export type Dice = ReturnType<typeof createDice>

/** Chance that follows from its name alone. */
export function createDice(name: string) {
  const stream = createCipheriv('aes-256-ctr', createHash('sha256').update(name).digest(), Buffer.alloc(16))
  const bytes = (count: number) => new Uint8Array(stream.update(Buffer.alloc(count)))
  const fraction = () => Buffer.from(bytes(4)).readUInt32BE() / 2 ** 32
  const below = (limit: number) => Math.floor(fraction() * limit)
  return {
    bytes,
    below,
    chance: (odds: number) => fraction() < odds,
    pick: <Value>(values: readonly Value[]): Value | undefined => values[below(values.length)],
    weighted<Name extends string>(weights: Record<Name, number>) {
      const entries = Object.entries(weights) as [Name, number][]
      let left = fraction() * entries.reduce((sum, [, weight]) => sum + weight, 0)
      return entries.find(([, weight]) => (left -= weight) < 0)![0]
    },
  }
}
