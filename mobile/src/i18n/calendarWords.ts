import type { TimeOfDay } from '@tendfold/core/items'
import type { ReminderWords } from '@tendfold/core/reminders'
import { t } from '.'

export const calendarWords: ReminderWords = {
  privateTitle: t('notification.private'),
  privateDueTitle: t('notification.privateDue'),
  // A dose entry's title is the stored name of its time of day.
  describeDue: (sort, title) =>
    t(`notification.due.${sort}`, {
      title: sort === 'dose' ? t(`kinds.medication.fields.times.choices.${title as TimeOfDay}`) : title,
    }),
  namedTitle: (title, name) => t('notification.named', { title, name }),
  openForMore: t('notification.openForMore'),
}
