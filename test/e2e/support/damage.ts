import type { Phone } from './phone'

export async function damageAndReload(phone: Phone, sql: string) {
  await phone.withServices(({ database }, sql: string) => database.transact([{ sql, rows: [[]] }]), sql)
  await phone.reload()
}

export const breakCache = (phone: Phone) => damageAndReload(phone, 'DROP TABLE spares')
