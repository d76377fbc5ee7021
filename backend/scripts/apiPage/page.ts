import { fileURLToPath } from 'node:url'
import { MAX_BLOB_BYTES, REFUSAL_STATUS, type RefusalCode } from '@tendfold/api'
import type { RouteOptions } from 'fastify'
import { format, resolveConfig } from 'prettier'
import { MAX_JSON_BYTES } from '../../src/app'
import { listRoutes } from './routes'
import { linkToSchema, renderTypes, table } from './types'

export const API_PAGE_PATH = fileURLToPath(new URL('../../../docs/api.md', import.meta.url))

const INTRODUCTION = `# API

\`npm run docs:api\` writes this page from the server's routes and the schemas in \`packages/api\`. Edit those, not this.

Every route but \`/health\`, \`/accounts\` and \`/tokens\` needs \`Authorization: Bearer TOKEN\`. A body is JSON of at most
${MAX_JSON_BYTES.toLocaleString('en')} bytes, or a blob of at most ${MAX_BLOB_BYTES.toLocaleString('en')}. Success is always status 200, and every call is harmless to repeat.
[Storage](storage.md) explains the keys, and [Sync](sync.md) the cursors and the conflict rule.`

const MEANINGS: Record<RefusalCode, string> = {
  bad_request: 'The request is malformed. The message names the field.',
  newer_format: 'A box has a later `v` than this server knows.',
  unauthorized: 'The bearer token is missing, wrong or expired.',
  forbidden: "The caller's role does not allow it.",
  not_found: 'It does not exist, or the caller does not hold it.',
  unknown_account: 'The login token has no account yet.',
  unknown_cursor: "The cursor is not in this section's history, as after a restore.",
  stale_key: 'The section has a newer key, or waits for one.',
  stale_access: 'The access list has changed since `accessMark`.',
  too_many_shares: 'The section has had all the invitations that it can.',
  already_member: 'The caller holds the section through another share.',
  invitation_own: 'The caller owns the section.',
  invitation_used: 'The invitation has been accepted already.',
  invitation_expired: 'The invitation is past `expiresAt`.',
  invitation_withdrawn: 'The invitation was withdrawn, or never existed.',
  section_deleted: 'A repeated claim names a section that was deleted.',
  account_erased: 'The account was erased.',
  too_large: 'The body is past its limit, or the answer to a batch would be.',
  over_quota: "The section's owner has no room left.",
  rate_limited: "The caller's address has made too many requests or accounts, or the account has too many waiting.",
  server_error: 'The server failed. Send the request again later.',
  storage_full: 'The disk of the blob folder or of the database is full.',
}

function renderRoute({ method, url, schema }: RouteOptions): string {
  const title = `${method} ${url.replace(/:(\w+)/g, '{$1}')}`
  if (!schema?.summary) throw new Error(`${title} has no summary`)
  const parts = { Path: schema.params, Query: schema.querystring, Body: schema.body, Answer: schema.answer }
  const lines = Object.entries(parts).flatMap(([label, part]) => (part ? `- ${label}: ${linkToSchema(part)}` : []))
  return [`### \`${title}\``, schema.summary, lines.join('\n')].join('\n\n')
}

export async function renderApiPage(): Promise<string> {
  const routes = (await listRoutes()).filter(({ method }) => method !== 'HEAD' && method !== 'OPTIONS')
  const codes = Object.keys(REFUSAL_STATUS) as RefusalCode[]
  const refusals = codes.map((code) => [REFUSAL_STATUS[code], `\`${code}\``, MEANINGS[code]])
  const page = [
    INTRODUCTION,
    '## Routes',
    ...routes.map(renderRoute),
    '## Refusals',
    'A refusal is `{"code": "…", "message": "…"}`. Go by the code: the message is for developers.',
    table([['Status', 'Code', 'Meaning'], ...refusals]),
    '## Types',
    renderTypes(),
  ].join('\n\n')
  return format(page, { ...(await resolveConfig(API_PAGE_PATH)), filepath: API_PAGE_PATH })
}
