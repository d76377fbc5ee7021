import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from 'axios'
import axiosRetry, { exponentialDelay } from 'axios-retry'
import type { ZodType } from 'zod'
import { readAnswer, throwUnreachable } from './answers'
import type { Api, BlobAddress, BlobTransport } from './api'
import { ciphertextChars } from './batch'
import { isApiError } from './errors'
import { MAX_HOLD_MS, MAX_RECORD_BYTES } from './limits'
import { tokenSchema } from './schemas/accounts'
import { serverChangesSchema } from './schemas/changes'
import { batchResultSchema, pageSchema } from './schemas/records'
import { doneSchema } from './schemas/requests'
import { blobListSchema, sectionListSchema } from './schemas/sections'
import { invitationSchema, type ShareAddress, shareSchema } from './schemas/shares'
import { shareSignIn } from './signIn'

const TIMEOUT_MS = 15_000
/** A full batch or page is over a megabyte. */
const RECORDS_TIMEOUT_MS = 60_000
/** About 2 kbit/s. */
const SLOWEST_MS_PER_BYTE = 4
const RETRIES = 2
const RETRY_STEP_MS = 50

export interface ApiOptions {
  baseUrl: string
  loginToken: string
  transport: BlobTransport
  /** Replaces how axios sends a request. Blobs go through `transport` instead. */
  adapter?: AxiosAdapter
}

export function createApi({ baseUrl, loginToken, transport, adapter }: ApiOptions): Api {
  const http = createHttp(baseUrl, adapter)

  async function send<Result>(schema: ZodType<Result>, request: AxiosRequestConfig): Promise<Result> {
    const response = await http
      .request<unknown>(request)
      .catch((error: unknown) => (isAxiosError<unknown>(error) && error.response) || throwUnreachable())
    if (wasRedirected(response, http.getUri(request))) throwUnreachable()
    return readAnswer({ status: response.status, body: response.data }, schema)
  }

  const signedIn = shareSignIn(async () => {
    const { token } = await send(tokenSchema, { method: 'POST', url: '/tokens', data: { loginToken } })
    return token
  })

  function call<Result>(schema: ZodType<Result>, request: AxiosRequestConfig): Promise<Result> {
    return signedIn((headers) => send(schema, { ...request, headers }))
  }

  function blobUrl({ id, sectionId, recordId }: BlobAddress): string {
    return http.getUri({ url: `/attachments/${id}`, params: { sectionId, recordId } })
  }

  async function register(): Promise<void> {
    await send(doneSchema, { method: 'POST', url: '/accounts', data: { loginToken } })
  }

  return {
    get serverName() {
      return new URL(baseUrl).host
    },
    register,
    async eraseAccount() {
      try {
        // Even a server that has not heard of the account must keep its tombstone, for the account's other devices.
        await register()
        await call(doneSchema, { method: 'DELETE', url: '/account' })
      } catch (error) {
        if (!isApiError(error, 'account_erased')) throw error
      }
    },
    listSections: () => call(sectionListSchema, { url: '/sections' }),
    waitForChanges: (mark, signal) =>
      call(serverChangesSchema, {
        method: 'POST',
        url: '/changes',
        data: { mark },
        signal,
        timeout: MAX_HOLD_MS + TIMEOUT_MS,
        'axios-retry': { retries: 0 },
      }),
    async putProfile(profileId, data) {
      await call(doneSchema, { method: 'PUT', url: `/profiles/${profileId}`, data })
    },
    async deleteProfile(profileId) {
      await call(doneSchema, { method: 'DELETE', url: `/profiles/${profileId}` })
    },
    async putAccess(sectionId, data) {
      await call(doneSchema, { method: 'PUT', url: `/sections/${sectionId}/access`, data })
    },
    createShare: (sectionId, data) => call(shareSchema, { method: 'POST', url: `/sections/${sectionId}/shares`, data }),
    setShareRole: (share, role, revision) =>
      call(shareSchema, { method: 'PATCH', url: sharePath(share), data: { role, revision } }),
    async endShare(share) {
      await call(doneSchema, { method: 'DELETE', url: sharePath(share) })
    },
    lookUpInvitation: (claimToken) =>
      call(invitationSchema, { method: 'POST', url: '/invitations/lookup', data: { claimToken } }),
    async claimInvitation(data) {
      await call(doneSchema, { method: 'POST', url: '/invitations/claim', data })
    },
    readRecords: (sectionId, params) =>
      call(pageSchema, {
        url: `/sections/${sectionId}/records`,
        params,
        timeout: recordsTimeout(params.limit === 1 ? MAX_RECORD_BYTES : 0),
      }),
    async writeRecords(sectionId, data) {
      const url = `/sections/${sectionId}/records`
      const timeout = recordsTimeout(Math.max(...data.writes.map(ciphertextChars)))
      const answer = await call(batchResultSchema, { method: 'POST', url, data, timeout })
      return answer.results.length === data.writes.length ? answer : throwUnreachable()
    },
    async listBlobs(sectionId) {
      const { ids } = await call(blobListSchema, { url: `/sections/${sectionId}/attachments` })
      return ids
    },
    async checkUpload({ id, sectionId, recordId }, bytes) {
      await call(doneSchema, { url: `/attachments/${id}/room`, params: { sectionId, recordId, bytes } })
    },
    uploadBlob: (blob, onProgress) =>
      signedIn(async (bearer) => {
        const headers = { ...bearer, 'Content-Type': 'application/octet-stream' }
        const request = { url: blobUrl(blob), headers, onProgress }
        readAnswer(await transport.upload(blob.id, request).catch(throwUnreachable), doneSchema)
      }),
    downloadBlob: (blob, onProgress) =>
      signedIn((headers) =>
        transport.download(blob.id, { url: blobUrl(blob), headers, onProgress }).catch(throwUnreachable)
      ),
  }
}

/** A slow link gets smaller batches and pages, but one record cannot be split, so a large one gets more time instead. */
function recordsTimeout(largestRecordBytes: number): number {
  return Math.max(RECORDS_TIMEOUT_MS, largestRecordBytes * SLOWEST_MS_PER_BYTE)
}

function sharePath({ sectionId, shareId }: ShareAddress): string {
  return `/sections/${sectionId}/shares/${shareId}`
}

/**
 * Only Node obeys `maxRedirects`. A phone follows a redirect unasked, and then tells where it ended up. Our server
 * never redirects, so that answer is someone else's, and must not be able to confirm a save or erase an account.
 */
function wasRedirected(response: AxiosResponse<unknown>, askedUrl: string): boolean {
  const answeredUrl: string | undefined = response.request?.responseURL
  if (!answeredUrl) return false
  const [asked, answered] = [new URL(askedUrl), new URL(answeredUrl)]
  return asked.origin !== answered.origin || asked.pathname !== answered.pathname
}

function createHttp(baseURL: string, adapter: AxiosAdapter | undefined): AxiosInstance {
  const http = axios.create({ baseURL, adapter, timeout: TIMEOUT_MS, maxRedirects: 0 })
  // Every call is harmless to repeat. The tries share one timeout, and longer waits are left to the next sync.
  axiosRetry(http, {
    retries: RETRIES,
    retryDelay: (attempt) => exponentialDelay(attempt, undefined, RETRY_STEP_MS),
    retryCondition: ({ response }) => !response || response.status >= 500,
  })
  return http
}
