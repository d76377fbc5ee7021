import { useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { fonts, radius, size, space, themedStyles, typography, useColors } from '../../constants/theme'
import { t } from '../../i18n'
import { IconButton } from './Button'
import { Icon, type IconName } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface InputFrameProps {
  invalid?: boolean
  focused?: boolean
  children: ReactNode
}

/** The box around anything that takes a value. */
export function InputFrame({ invalid, focused, children }: InputFrameProps): ReactElement {
  const styles = useStyles()
  return <View style={[styles.frame, focused && styles.focused, invalid && styles.invalid]}>{children}</View>
}

/** Fills an `InputFrame` whose value is chosen and not typed. */
export function InputButton(props: Omit<TouchableProps, 'style'>): ReactElement {
  return <Touchable {...props} style={useStyles().button} />
}

export interface InputProps extends Omit<TextInputProps, 'style'> {
  'aria-label': string
  invalid?: boolean
  /** Room for a page of writing, with `multiline`. */
  tall?: boolean
  /** For what is read character by character. */
  isCode?: boolean
  icon?: IconName
  after?: ReactNode
  ref?: Ref<TextInput>
}

export function Input({ invalid, tall, isCode, icon, after, onFocus, onBlur, ...props }: InputProps): ReactElement {
  const styles = useStyles()
  const [focused, setFocused] = useState(false)
  return (
    <InputFrame invalid={invalid} focused={focused}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} ink="muted" />
        </View>
      )}
      <TextInput
        autoComplete="off"
        maxFontSizeMultiplier={2}
        placeholderTextColor={useColors().muted}
        {...props}
        onFocus={(event) => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        style={[styles.input, props.multiline && styles.multiline, tall && styles.tall, isCode && styles.code]}
      />
      {after}
    </InputFrame>
  )
}

interface SearchBoxProps {
  label: string
  value: string
  autoFocus?: boolean
  onChange(value: string): void
}

export function SearchBox({ label, value, autoFocus, onChange }: SearchBoxProps): ReactElement {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      after={value !== '' && <IconButton icon="x" label={t('common.clearSearch')} onPress={() => onChange('')} />}
    />
  )
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.input,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: space.md },
  icon: { paddingStart: space.md },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: space.md,
    color: colors.title,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  code: { fontFamily: fonts.code },
  tall: { minHeight: 220 },
}))
