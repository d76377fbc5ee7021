import type { Sheet } from '@tendfold/core/export'
import { t } from '../../i18n'
import { formatDay } from '../../i18n/format'

interface CodeSheetFacts {
  code: string
  /** Empty if the user has given none. */
  ownName: string
  /** The user's own relatives, in words. */
  relativeNames: string
  today: string
}

const WHOLE_WIDTH = [{ percent: 100 }]

/** The page to keep with a will. Its reader may never have heard of Tendfold. */
export function codeSheet({ code, ownName, relativeNames, today }: CodeSheetFacts): Sheet {
  const groups = code.split('-')
  const codeLines = [0, 3, 6].map((start) => groups.slice(start, start + 3).join(' - '))
  const steps = (['install', 'open', 'enter'] as const).map((step) => t(`account.sheet.steps.${step}`))
  const opens = relativeNames ? t('account.sheet.opensNamed', { names: relativeNames }) : t('account.sheet.opensAll')
  return {
    name: t('account.sheet.name'),
    title: t('account.sheet.title'),
    subtitles: ownName ? [t('account.sheet.whose', { name: ownName })] : [],
    dateline: t('account.sheet.printed', { date: formatDay(today) }),
    largeType: true,
    blocks: [
      {
        look: 'boxed',
        columns: WHOLE_WIDTH,
        rows: [[{ text: codeLines.join('\n'), detail: t('account.sheet.letters') }]],
      },
      {
        columns: WHOLE_WIDTH,
        rows: [
          [{ text: t('account.sheet.whatItOpens'), detail: `${opens} ${t('account.sheet.power')}` }],
          [{ text: t('account.sheet.howToUse'), detail: steps.join('\n') }],
          [{ text: t('account.sheet.whenVoid'), detail: t('account.sheet.void') }],
        ],
      },
    ],
  }
}
