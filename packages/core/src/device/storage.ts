import type { BlobTransport } from '@tendfold/api'

/** AES-256-GCM. Ciphertext ends with the 16-byte tag; `decrypt` rejects if anything was altered. */
export interface AesKey {
  encrypt(nonce: Uint8Array, plain: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>
  decrypt(nonce: Uint8Array, ciphertext: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>
}

export interface Cipher {
  /** From the system's secure generator. */
  randomBytes(count: number): Uint8Array
  importKey(raw: Uint8Array): Promise<AesKey>
}

/** The system's secure store. `get` gives null only when the entry is absent, and rejects when it cannot be read. */
export interface KeyStore {
  get(name: string): Promise<string | null>
  set(name: string, value: string): Promise<void>
  remove(name: string): Promise<void>
}

export type SqlValue = string | number | null

/** One SQL statement, run once for each row of parameters. */
export interface Statement {
  sql: string
  rows: SqlValue[][]
}

/** One SQLite connection. Calls run one at a time, in order. */
export interface Database {
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>
  /** All or nothing, and durable once it resolves. */
  transact(statements: Statement[]): Promise<void>
  /** Leaves an empty database, however broken this one is. */
  erase(): Promise<void>
}

/** Encrypted files by id. A write is whole or absent; removing what is missing is no error. */
export interface BlobFiles extends BlobTransport {
  write(id: string, bytes: Uint8Array): Promise<void>
  read(id: string): Promise<Uint8Array>
  remove(id: string): Promise<void>
  list(): Promise<string[]>
  freeBytes(): Promise<number>
}

export interface Clock {
  /** Milliseconds since 1970, as the phone believes. */
  now(): number
  /** The phone's IANA time zone at this moment. */
  timeZone(): string
}
