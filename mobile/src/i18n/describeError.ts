import { VaultError } from '@tendfold/core/vault'
import { t } from '.'

/** A failure whose message is already in the user's words. */
export class ExplainedError extends Error {}

export function describeError(error: unknown): string {
  if (error instanceof ExplainedError) return error.message
  return error instanceof VaultError ? t(`errors.${error.code}`) : t('errors.unknown')
}
