import { REPEAT_UNITS, patternOn, readPattern, repeatOf, writeRule, type RepeatProblems } from '@tendfold/core/repeats'
import type { Day } from '@tendfold/core/time'
import { useState, type ReactElement } from 'react'
import { useServices } from '../../hooks/useServices'
import { t } from '../../i18n'
import { DayTimeField, Labelled, SheetField, TextField } from '../form'
import { InnerProblems } from '../form/useFormField'
import { choose } from '../overlays'
import { Callout, Card, ChipChoice } from '../ui'
import { PatternFields } from './PatternFields'
import { describeRepeatProblems } from './repeatProblems'
import { describeRule } from './ruleWords'
import { repeatFieldName, useRepeatDraft } from './useRepeatDraft'

const ENDINGS = ['never', 'until', 'count'] as const

interface RepeatEditorProps {
  /** The form value that holds the `RepeatDraft`. Without it, the form's own values do. */
  name?: string
  day: Day
  problems: RepeatProblems
  /** Says which dates saving would give. */
  preview?: string
  /** Says where the number of times is counted from. */
  countHint?: string
}

function EndingFields({ name, day, countHint }: RepeatEditorProps): ReactElement {
  const { draft, update } = useRepeatDraft(name)
  const label = t('repeats.form.ends')
  const options = ENDINGS.map((value) => ({ value, label: t(`repeats.form.endings.${value}`) }))
  return (
    <>
      <Labelled label={label}>
        <ChipChoice label={label} options={options} value={draft.ends} onChange={(ends) => update({ ends })} />
      </Labelled>
      {draft.ends === 'until' && (
        <DayTimeField
          name={repeatFieldName(name, 'until')}
          opensAt={day}
          mode="date"
          label={t('repeats.form.until')}
          required
        />
      )}
      {draft.ends === 'count' && (
        <TextField
          name={repeatFieldName(name, 'count')}
          label={t('repeats.form.count')}
          hint={countHint}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
    </>
  )
}

/** The controls of a repeat. They stay folded to one line until tapped, so they are not in the way of other edits. */
export function RepeatEditor(props: RepeatEditorProps): ReactElement {
  const { name, day, problems, preview } = props
  const { draft, opened, update } = useRepeatDraft(name)
  const { region } = useServices()
  const [unfolded, setUnfolded] = useState(false)
  const { rule } = draft
  const pattern = readPattern(rule, day)
  const isSound = !(problems.rule ?? problems.every ?? problems.until ?? problems.count)
  const summary = isSound ? describeRule(repeatOf({ ...draft, day }), day, 'full') : undefined
  const kind = pattern ? t(`repeats.form.units.${pattern.unit}`) : t(rule ? 'repeats.custom' : 'repeats.none')
  const label = t('repeats.form.label')

  async function pick(): Promise<void> {
    const imported = opened.rule && !readPattern(opened.rule, day) ? [opened.rule] : []
    const chosen = await choose(label, [
      { value: '', title: t('repeats.none'), selected: rule === '' },
      ...REPEAT_UNITS.map((unit) => ({
        value: unit === pattern?.unit ? rule : writeRule(patternOn(day, unit, region().firstWeekday)),
        title: t(`repeats.form.units.${unit}`),
        selected: unit === pattern?.unit,
      })),
      ...imported.map((value) => ({
        value,
        title: t('repeats.custom'),
        subtitle: t('repeats.form.customHint'),
        selected: value === rule,
      })),
    ])
    if (chosen === undefined) return
    setUnfolded(true)
    if (chosen !== rule) update({ rule: chosen, every: '1', hasTickedDays: undefined })
  }

  const isFolded = rule !== '' && !unfolded && isSound
  return (
    <InnerProblems value={describeRepeatProblems(problems, name)}>
      <SheetField
        label={label}
        words={(isFolded && summary) || kind}
        onPress={isFolded ? () => setUnfolded(true) : pick}
      />
      {rule !== '' && !isFolded && (
        <Card>
          <PatternFields name={name} pattern={pattern} day={day} />
          <EndingFields {...props} />
          {!!summary && (
            <Callout tone="primary" icon="repeat" title={preview && summary} message={preview ?? summary} />
          )}
        </Card>
      )}
    </InnerProblems>
  )
}
