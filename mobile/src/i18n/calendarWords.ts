import type { CalendarWords } from '@tendfold/core/calendar'
import { t } from '.'

export const calendarWords: CalendarWords = {
  privateTitle: t('notification.private'),
  namedTitle: (title, name) => t('notification.named', { title, name }),
  openForMore: t('notification.openForMore'),
}
