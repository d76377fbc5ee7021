import { endingOf, type Occurrence, type Part } from '@tendfold/core/calendar'
import { describeRule, type RuleStyle } from '../repeats/ruleWords'

export function describeRepeat({ repeat, timing }: Part, style: RuleStyle): string {
  return describeRule(repeat, timing.day, style)
}

/** The repeat in full words. It gives the end of the whole series, even if the occurrence's own part ends sooner. */
export function describeSeries({ part, appointment }: Occurrence): string {
  const repeat = part.repeat && { ...part.repeat, ending: endingOf(appointment.data.parts) }
  return describeRepeat({ ...part, repeat }, 'full')
}
