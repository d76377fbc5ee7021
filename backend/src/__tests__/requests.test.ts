import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose'
import { expect, it } from 'vitest'
import { box, edit, item, newId, tombstone } from '../../../test/contract/family'
import { setUp } from './harness'

it('writes and deletes one record under its own path', async () => {
  const t = await setUp()
  const next = edit(t.record)
  const path = `/records/${next.id}`
  expect(await t.send('PUT', path, { ...next, sectionId: t.sectionId })).toMatchObject({ code: 'stale_key' })
  await t.send('PUT', path, { ...next, keyId: t.keyId, sectionId: t.sectionId })
  expect((await t.read()).records).toEqual([{ ...next, keyId: t.keyId }])
  const deletion = tombstone(next)
  await t.send('DELETE', path, { ...deletion, keyId: t.keyId, sectionId: t.sectionId })
  expect((await t.read()).records).toEqual([deletion])
})

it('gives each malformed request a 4xx and its reason', async () => {
  const t = await setUp()
  const records = `/sections/${t.sectionId}/records`
  const batch = (fields: object) => ({ keyId: t.keyId, witness: null, writes: [{ ...item(), ...fields }] })
  const cases = [
    ['POST', records, '{"writes": [', 400, 'bad_request', /JSON/],
    ['POST', records, '', 400, 'bad_request', /empty/],
    ['POST', records, null, 400, 'bad_request', /expected object/],
    ['POST', records, batch({ id: 'Ruth' }), 400, 'bad_request', /writes\/0\/id: .*UUID/],
    ['POST', records, batch({ updatedAt: 1e300 }), 400, 'bad_request', /updatedAt/],
    ['POST', records, batch({ sealed: { ...box(), ct: 'a\nb' } }), 400, 'bad_request', /base64/],
    ['POST', records, batch({ sealed: box(70_000) }), 400, 'bad_request', /64 KB/],
    ['POST', records, batch({ sealed: { ...box(), v: 0 } }), 400, 'bad_request', /sealed\/v/],
    ['POST', records, batch({ sealed: { v: 2 } }), 400, 'newer_format', /too old/],
    ['POST', '/accounts', { loginToken: 'a'.repeat(2000) }, 413, 'too_large', /at most 1024/],
    ['POST', '/tokens', { loginToken: 'short' }, 400, 'bad_request', /loginToken/],
    ['GET', '/sections/7/records', undefined, 400, 'bad_request', /UUID/],
    ['GET', '/sections/%zz/records', undefined, 400, 'bad_request', /url/],
    ['GET', `${records}?since=a&since=b`, undefined, 400, 'bad_request', /since/],
    ['GET', `${records}?since=%00`, undefined, 409, 'unknown_cursor', /cursor/],
    ['GET', `/attachments/${newId()}`, undefined, 400, 'bad_request', /sectionId/],
    ['GET', t.blobPath(), undefined, 404, 'not_found', /attachment/],
    ['PUT', t.blobPath(), {}, 400, 'bad_request', /Media Type/],
    ['PUT', t.blobPath(), undefined, 400, 'bad_request', /octet-stream/],
    ['GET', '/nowhere', undefined, 404, 'not_found', /route/],
  ] as const
  for (const [method, path, body, status, code, reason] of cases) {
    expect.soft(await t.send(method, path, body)).toEqual({ status, code, message: expect.stringMatching(reason) })
  }
  expect((await t.read()).records).toEqual([t.record])
})

it('accepts only its own unexpired tokens, on every route', async () => {
  const JWT_SECRET = newId()
  const t = await setUp({ JWT_SECRET })
  const claims = decodeJwt(t.token)
  const sign = (changes: object, secret = JWT_SECRET) =>
    new SignJWT({ ...claims, ...changes }).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.from(secret))
  const statusWith = async (token: string, method = 'GET', path = '/sections') =>
    (await t.send(method, path, undefined, { authorization: `Bearer ${token}` })).status

  expect(await statusWith(await sign({}))).toBe(200)
  const wrong = [
    sign({}, newId()),
    sign({ exp: 1 }),
    sign({ exp: undefined }),
    sign({ aud: 'other' }),
    sign({ sub: newId() }),
  ]
  for (const token of [...wrong, new UnsecuredJWT(claims).encode(), t.owner.loginToken])
    expect(await statusWith(await token)).toBe(401)

  const routes = {
    GET: ['/sections', '/sections/ID/records', '/sections/ID/attachments', '/attachments/ID'],
    POST: ['/sections/ID/records'],
    PUT: ['/profiles/ID', '/sections/ID/access', '/records/ID', '/attachments/ID'],
    DELETE: ['/profiles/ID', '/records/ID'],
  }
  for (const [method, paths] of Object.entries(routes)) {
    for (const path of paths) expect(await statusWith('', method, path.replace('ID', t.sectionId))).toBe(401)
  }
})

it('keeps no login token, and answers for an erased account with its tombstone', async () => {
  const t = await setUp()
  const { loginToken } = t.owner
  expect(JSON.stringify(await t.sql('SELECT accounts::text FROM accounts'))).not.toContain(loginToken)
  await t.sql('UPDATE accounts SET erased_at = now()')
  const calls = [
    t.send('GET', '/sections'),
    t.send('POST', '/tokens', { loginToken }),
    t.send('POST', '/accounts', { loginToken }),
  ]
  for (const answer of await Promise.all(calls)) expect(answer).toMatchObject({ status: 410, code: 'account_erased' })
})

it('lets only listed origins read its answers, and nobody cache them', async () => {
  const { server } = await setUp({ CORS_ORIGINS: 'https://a.example, https://b.example' })
  const headersFor = async (origin: string) =>
    Object.fromEntries((await fetch(`${server.url}/sections`, { headers: { origin } })).headers)
  expect(await headersFor('https://b.example')).toMatchObject({
    'access-control-allow-origin': 'https://b.example',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  })
  expect(await headersFor('https://c.example')).not.toHaveProperty('access-control-allow-origin')
})

it('logs no body, token, query or database detail, at any level', async () => {
  const t = await setUp({ LOG_LEVEL: 'trace' })
  const records = `/sections/${t.sectionId}/records`
  for (const path of [`${records}?since=Lisinopril`, '/Lisinopril', '/sections/%zzLisinopril/records'])
    await t.send('GET', path)
  await t.send('POST', records, '{"Lisinopril')
  // This check fails with a message that quotes the row.
  await t.sql('ALTER TABLE records ADD CHECK (body::integer > 0) NOT VALID')
  await expect(t.write([item({ sealed: { ...box(), ct: 'Lisinopril' } })])).rejects.toMatchObject({
    code: 'server_error',
    message: 'Something went wrong on the server',
  })
  expect(t.server.log()).toContain('22P02')
  for (const text of ['Lisinopril', t.token, t.owner.loginToken, t.record.sealed.ct])
    expect(t.server.log()).not.toContain(text)
})

it('logs one line for a request, with its route and status', async () => {
  const t = await setUp()
  await t.send('GET', t.blobPath())
  const lines = () =>
    t.server
      .log()
      .match(/.*attachments.*/g)
      ?.map((line) => JSON.parse(line))
  await expect
    .poll(lines)
    .toMatchObject([{ req: { method: 'GET', route: '/attachments/:id' }, res: { statusCode: 404 } }])
})
