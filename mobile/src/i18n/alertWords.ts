import type { AlertWords } from '@tendfold/core/alerts'
import { t } from '.'
import { listWords } from './listWords'

export const alertWords: AlertWords = {
  privateTitle: (count) => t('notification.changes.private', { count }),
  namedTitle: (count, authors, relatives) =>
    t('notification.changes.named', {
      count,
      authors: listWords(authors.map((name) => name || t('notification.changes.someone'))),
      relatives: listWords(relatives),
    }),
}
