/** Gives a JSON value with the new account's ids in place of the old one's. */
export type Rename = <Value>(value: Value) => Value

/** A whole id, or the start of an account's id as `stampIdOf` puts it before a time. */
const ID = /[0-9a-f]{8}(?:(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}|(?=@\d))/g

const startOf = (accountId: string): string => accountId.slice(0, 8)

/**
 * Ids are random and too long to turn up by chance, so they are replaced wherever they stand. That keeps the user's own
 * tasks, rides and edits theirs, even in fields that this version of the app does not know.
 */
export function renaming(account: { from: string; to: string }, sectionIds: [from: string, to: string][]): Rename {
  const newIds = new Map([...sectionIds, [account.from, account.to], [startOf(account.from), startOf(account.to)]])
  return <Value>(value: Value) => JSON.parse(JSON.stringify(value).replace(ID, (id) => newIds.get(id) ?? id)) as Value
}
