import type { Item } from '@tendfold/core/items'
import { endOfPdf } from '@tendfold/core/pdf'
import type { Vault } from '@tendfold/core/vault'
import { useCallback } from 'react'
import { useVault, useVaultState } from '../../hooks/useVault'
import { isOnPhone } from './fileStatus'
import { useResult } from './useResult'

/** Finding out means decrypting the whole file, so it is done once for each. */
const answers = new WeakMap<Item<'attachment'>, boolean>()

async function readIsCutOff(vault: Vault, attachment: Item<'attachment'>): Promise<boolean> {
  const isCutOff = answers.get(attachment) ?? endOfPdf(await vault.readFile(attachment, 'file')) === undefined
  answers.set(attachment, isCutOff)
  return isCutOff
}

/** Whether an attachment is a PDF whose end is missing, which version 0.1.0 let in. False until that is known. */
export function useIsCutOff(attachment: Item<'attachment'>): boolean {
  const vault = useVault()
  const { kind, file } = attachment.data
  const isPdfOnPhone = useVaultState((state) => kind === 'pdf' && isOnPhone(state.blobs[file.id]))
  const read = useCallback(() => readIsCutOff(vault, attachment), [vault, attachment])
  return useResult(isPdfOnPhone ? read : undefined).value ?? false
}
