import { useNavigation } from '@react-navigation/native'
import { FormikProvider, useFormik, type FormikErrors, type FormikValues } from 'formik'
import { useRef, useState, type ReactElement, type ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet, View, type ScrollView } from 'react-native'
import { space } from '../../constants/theme'
import { t } from '../../i18n'
import { describeError } from '../../i18n/describeError'
import { leaveWithoutAsking } from './leaving'
import { Page, Screen } from '../layout'
import { Button, Callout } from '../ui'
import { useAskBeforeLeaving } from './useAskBeforeLeaving'
import { FieldViews } from './useFormField'

/** What is wrong, in words, by field. */
export type FormProblems<Values> = Partial<Record<keyof Values, string>>

interface FormScreenProps<Values> {
  title: string
  saveLabel?: string
  /** What the banner says offline, on a form that needs the server. */
  offlineWords?: string
  /** Read once, so that a sync never changes a form under the user's hands. */
  initialValues: Values
  validate?: (values: Values) => FormProblems<Values>
  /**
   * Saves, and returns a function that navigates away, or undefined to stay on the form. If it rejects, the form shows
   * the error.
   */
  onSave(values: Values): Promise<(() => void) | undefined>
  /** Offers "Save and add another", which calls this in place of navigating away. See `useAddAnother`. */
  onAddAnother?: () => void
  children: ReactNode
}

/** A form with Cancel and Save. It saves once however often Save is tapped, and never loses what was typed unasked. */
export function FormScreen<Values extends FormikValues>(props: FormScreenProps<Values>): ReactElement {
  const {
    title,
    saveLabel = t('common.save'),
    offlineWords,
    initialValues,
    validate,
    onSave,
    onAddAnother,
    children,
  } = props
  const navigation = useNavigation()
  const page = useRef<ScrollView>(null)
  const body = useRef<View>(null)
  const saving = useRef(false)
  const [fieldViews] = useState(() => new Map<string, View>())
  const [failure, setFailure] = useState<string>()
  const [hasTried, setHasTried] = useState(false)

  const form = useFormik<Values>({
    initialValues,
    validate: (values) =>
      Object.fromEntries(
        Object.entries(validate?.(values) ?? {}).filter(([, problem]) => problem)
      ) as FormikErrors<Values>,
    // Validating redraws the whole form, so it starts only after the first tap on Save, when errors begin to show.
    validateOnChange: hasTried,
    onSubmit: onSave,
  })
  // `form` is new at every key, and these parts are not. So a key draws the fields again, but not the frame around them.
  const { dirty, isSubmitting, submitForm, validateForm } = form
  useAskBeforeLeaving(dirty)

  async function showFirstProblem(): Promise<void> {
    const problems = await validateForm()
    const [name, view] = [...fieldViews].find(([field]) => field in problems) ?? []
    if (!name || !body.current) return
    AccessibilityInfo.announceForAccessibility(String(problems[name]))
    view?.measureLayout(body.current, (_x, y) => page.current?.scrollTo({ y }))
  }

  /** Resolves with whether the form is leaving. */
  async function submit(insteadOfLeaving?: () => void): Promise<boolean> {
    const leave = (await submitForm()) as (() => void) | undefined
    if (leave) leaveWithoutAsking(insteadOfLeaving ?? leave)
    else await showFirstProblem()
    return !!leave
  }

  function showFailure(error: unknown): false {
    setFailure(describeError(error))
    page.current?.scrollTo({ y: 0 })
    return false
  }

  async function save(insteadOfLeaving?: () => void): Promise<void> {
    if (saving.current) return
    saving.current = true
    setHasTried(true)
    setFailure(undefined)
    // After a save it stays set, since the form can still be tapped while it slides away.
    saving.current = await submit(insteadOfLeaving).catch(showFailure)
  }

  return (
    <FormikProvider value={form}>
      <Screen
        title={title}
        offlineWords={offlineWords}
        left={<Button look="plain" label={t('common.cancel')} onPress={navigation.goBack} />}
        right={<Button look="plain" label={saveLabel} disabled={isSubmitting} onPress={() => save()} />}
      >
        <Page ref={page}>
          <View ref={body} collapsable={false} style={styles.body}>
            {failure !== undefined && <Callout tone="danger" message={failure} />}
            <FieldViews value={fieldViews}>{children}</FieldViews>
            {onAddAnother && (
              <Button
                look="outlined"
                icon="plus"
                label={t('form.saveAndAdd')}
                disabled={isSubmitting}
                onPress={() => save(onAddAnother)}
              />
            )}
          </View>
        </Page>
      </Screen>
    </FormikProvider>
  )
}

const styles = StyleSheet.create({ body: { gap: space.md } })
