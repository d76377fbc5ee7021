import { setImmediate } from 'node:timers/promises'
import { MAX_BATCH_CHARS } from '@tendfold/api'
import type { Dice } from './dice'
import type { Host } from './host'

export interface Request {
  from: string
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  url: string
  headers: Record<string, string>
  payload?: string | Buffer
}

export interface Reply {
  status: number
  body: Buffer
}

const FAULTS = { dropped: 2, replyLost: 3, repeated: 2, delayed: 2, error: 1, errorAfterwards: 1, loginPage: 1 }
const LOGIN_PAGE = { status: 200, body: Buffer.from('<html>Accept the terms to use this Wi-Fi</html>') }
const ERROR_PAGE = { status: 500, body: Buffer.from('Internal Server Error') }
const MAX_MOVES = 5000

type Move = () => Promise<unknown> | void

/** Every request and reply under way. They move one at a time, in the dice's order, so that a story replays exactly. */
export class Wire {
  faultRate = 0
  served = 0
  /** What phones are told that the server's clock shows. */
  serverTime = 0
  onServed: (request: Request, reply: Reply) => void = () => {}
  private readonly moves: Move[] = []
  /** Requests whose senders have given up on them. */
  private readonly stragglers: Move[] = []

  constructor(
    private readonly host: Host,
    private readonly dice: Dice,
    private readonly log: (line: string) => void
  ) {}

  /** Resolves with nothing if no answer comes. */
  send(request: Request) {
    return new Promise<Reply | undefined>((resolve) => {
      this.moves.push(() => this.carry(request, (reply) => void this.moves.push(() => resolve(reply))))
    })
  }

  /** Gives false once nothing is under way. */
  async move(count: number) {
    for (let moved = 0; ; moved++) {
      // Phones wait for nothing but the wire, so by the next turn each has gone as far as it can.
      await setImmediate()
      if (this.moves.length === 0 || moved === count) return this.moves.length > 0
      await this.moves.splice(this.dice.below(this.moves.length), 1)[0]!()
    }
  }

  async drain() {
    if (await this.move(MAX_MOVES)) throw new Error('The requests never end')
  }

  releaseStragglers() {
    this.moves.push(...this.stragglers.splice(0))
  }

  private async carry(request: Request, answer: (reply?: Reply) => void) {
    if (!this.dice.chance(this.faultRate)) return answer(await this.serve(request))
    const fault = this.dice.weighted(FAULTS)
    if (fault === 'replyLost' || fault === 'repeated' || fault === 'errorAfterwards') await this.serve(request)
    this.log(`  ${describe(request)}: ${fault}`)
    if (fault === 'delayed') this.stragglers.push(() => this.serve(request))
    if (fault === 'repeated') this.moves.push(() => this.carry(request, answer))
    else if (fault === 'error' || fault === 'errorAfterwards') answer(ERROR_PAGE)
    else answer(fault === 'loginPage' ? LOGIN_PAGE : undefined)
  }

  private async serve(request: Request) {
    const { method, url, headers, payload } = request
    const { statusCode: status, rawPayload: body } = await this.host.app.inject({ method, url, headers, payload })
    this.served++
    this.log(`  ${describe(request)}: ${status === 200 ? status : JSON.parse(String(body)).code}`)
    if (status >= 500 || status === 400) throw new Error(`${describe(request)} got ${String(body)}`)
    this.onServed(request, { status, body })
    return { status, body }
  }
}

function describe({ from, method, url, payload = '' }: Request) {
  const size = payload.length > MAX_BATCH_CHARS ? ' (a full batch)' : ''
  return `${from} ${method} ${new URL(url).pathname.replace(/-[-0-9a-f]{27}/g, '')}${size}`
}
