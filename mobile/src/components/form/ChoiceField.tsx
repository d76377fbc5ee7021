import { Picker } from '@react-native-picker/picker'
import { useState, type ReactElement } from 'react'
import { Keyboard, Platform, View } from 'react-native'
import { fonts, size, space, themedStyles, typography, useColors } from '../../constants/theme'
import { useIsShut } from '../../hooks/useLock'
import { Icon, InputButton, InputFrame, Text, type Option } from '../ui'
import { Labelled, type LabelledProps } from './Labelled'
import type { FieldProps } from './TextField'
import { useFormField } from './useFormField'

/** iOS draws its picker as a tall wheel, so there it folds out from a line. Elsewhere it is a menu. */
const IS_WHEEL = Platform.OS === 'ios'

interface ChoiceFieldProps extends FieldProps, Pick<LabelledProps, 'hideLabel'> {
  options: readonly Option<string>[]
}

export function ChoiceField({ name, label, hideLabel, hint, options }: ChoiceFieldProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const { value, setValue, error, anchor } = useFormField<string>(name)
  const [unfolded, setUnfolded] = useState(false)
  const shut = useIsShut()

  const picker = (
    <Picker
      // Android's open menu is a window above the lock, and closes when its picker is replaced.
      key={String(shut)}
      // Android's picker hands on only this name for a label, and drops `aria-label`.
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(chosen) => setValue(chosen)}
      dropdownIconColor={colors.muted}
      style={!IS_WHEEL && [styles.words, styles.menu]}
      itemStyle={styles.words}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  )
  const toggle = (): void => {
    Keyboard.dismiss()
    setUnfolded(!unfolded)
  }
  const chosen = options.find((option) => option.value === value)?.label
  return (
    <Labelled ref={anchor} label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <InputFrame invalid={!!error} focused={unfolded}>
        {IS_WHEEL ? (
          <InputButton aria-label={label} aria-valuetext={chosen} aria-expanded={unfolded} onPress={toggle}>
            <Text ink="title">{chosen}</Text>
            <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} ink="muted" />
          </InputButton>
        ) : (
          <View style={styles.menuBox}>{picker}</View>
        )}
      </InputFrame>
      {unfolded && picker}
    </Labelled>
  )
}

const useStyles = themedStyles((colors) => ({
  words: { color: colors.title, fontFamily: fonts.regular, fontSize: typography.body.fontSize },
  menuBox: { flex: 1, paddingHorizontal: space.sm },
  menu: { minHeight: size.input - 6, borderWidth: 0, backgroundColor: colors.surface },
}))
