import { amountsAt, choicesWithAmount, type AmountsDraft, type Dosing, type TimeChoice } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../../constants/theme'
import { useFirstWeekday } from '../../../hooks/usePhoneSettings'
import { t } from '../../../i18n'
import { Labelled, TextField, useFormField } from '../../form'
import { Card, Checkbox, CheckboxIcon, Input, Text, Touchable } from '../../ui'
import { weekdayName } from '../../repeats/ruleWords'
import { wordAmounts, wordTimeChoice } from '../doseWords'

const AMOUNT_KEYBOARD = { autoCapitalize: 'none', autoCorrect: false } as const

function WeekdayAmount({ name, time, weekday }: { name: string; time: string; weekday: number }): ReactElement {
  const taken = useFormField<boolean>(`${name}.isTaken`)
  const { value, setValue, error, anchor } = useFormField<string>(`${name}.amount`)
  return (
    <View ref={anchor} collapsable={false}>
      <View style={styles.line}>
        <Checkbox
          label={t('dosing.form.ofTime', { time, what: weekdayName(weekday) })}
          checked={taken.value}
          onChange={taken.setValue}
        />
        <Text variant="label" style={styles.weekday}>
          {weekdayName(weekday, 'weekdayShort')}
        </Text>
        <View style={styles.amount}>
          {taken.value ? (
            <Input
              {...AMOUNT_KEYBOARD}
              aria-label={t('dosing.form.weekdayAmount', { time, weekday: weekdayName(weekday) })}
              value={value}
              onChangeText={setValue}
              invalid={!!error}
            />
          ) : (
            <Text ink="muted">{t('dosing.notTaken')}</Text>
          )}
        </View>
      </View>
      {!!error && (
        <Text role="alert" variant="caption" ink="danger">
          {error}
        </Text>
      )}
    </View>
  )
}

interface AmountFieldsProps {
  /** The form value that holds the `AmountsDraft`. */
  name: string
  choice: TimeChoice
  former?: Dosing
}

/** How much is taken at one time of day, on every day or on each weekday. */
export function AmountFields({ name, choice, former }: AmountFieldsProps): ReactElement {
  const { value: draft, setValue } = useFormField<AmountsDraft>(name)
  const { error, anchor } = useFormField(`${name}.weekdays`)
  const firstWeekday = useFirstWeekday()
  const { amount, differsByWeekday, weekdays } = draft
  const time = wordTimeChoice(choice)
  const label = choice === 'asNeeded' ? t('dosing.form.amountAsNeeded') : t('dosing.form.amount', { time })
  const hint =
    former && choicesWithAmount(former.times).includes(choice)
      ? t('dosing.form.amountBefore', { dose: former.dose, amount: wordAmounts(amountsAt(former.times, choice)) })
      : t('dosing.form.amountHint')

  function toggleWeekdays(): void {
    const filled = weekdays.map((each) => ({ ...each, amount: each.amount || amount }))
    setValue({ amount, differsByWeekday: !differsByWeekday, weekdays: filled })
  }

  return (
    <Card style={styles.card}>
      {differsByWeekday ? (
        <Labelled ref={anchor} label={label} hint={hint} error={error}>
          {weekdays
            .map((_, index) => (firstWeekday + index) % 7)
            .map((weekday) => (
              <WeekdayAmount key={weekday} name={`${name}.weekdays.${weekday}`} time={time} weekday={weekday} />
            ))}
        </Labelled>
      ) : (
        <TextField {...AMOUNT_KEYBOARD} name={`${name}.amount`} label={label} hint={hint} />
      )}
      {choice !== 'asNeeded' && (
        <Touchable
          role="checkbox"
          aria-checked={differsByWeekday}
          aria-label={t('dosing.form.ofTime', { time, what: t('dosing.form.differsByWeekday') })}
          onPress={toggleWeekdays}
          style={styles.line}
        >
          <CheckboxIcon checked={differsByWeekday} />
          <Text variant="label" ink="body">
            {t('dosing.form.differsByWeekday')}
          </Text>
        </Touchable>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.sm },
  weekday: { flex: 1 },
  amount: { flex: 2 },
})
