import { Formik, type FormikErrors } from 'formik'
import { t } from '../../i18n'
import { DayTimeField } from '../form'
import { showSheet } from '../overlays'
import { Button, Text } from '../ui'

type Answers<Name extends string> = Record<Name, string>

interface TimesQuestion<Name extends string> {
  title: string
  message?: string
  fields: { name: NoInfer<Name>; label: string; mode: 'date' | 'time' }[]
  initial: Answers<Name>
  /** Called only once every field has a value. */
  validate(answers: Answers<Name>): Partial<Answers<NoInfer<Name>>>
}

/** Asks for a few dates or times in a sheet. Undefined if the user backs out. */
export function askTimes<Name extends string>(question: TimesQuestion<Name>): Promise<Answers<Name> | undefined> {
  const { title, message, fields, initial, validate } = question

  function problemsOf(answers: Answers<Name>): FormikErrors<Answers<Name>> {
    const empty = fields.find(({ name }) => answers[name] === '')
    return (empty ? { [empty.name]: t(`form.choose.${empty.mode}`) } : validate(answers)) as FormikErrors<Answers<Name>>
  }

  return showSheet<Answers<Name>>(title, (close) => (
    <Formik initialValues={initial} validate={problemsOf} onSubmit={(answers) => close(answers)}>
      {({ submitForm }) => (
        <>
          {!!message && <Text>{message}</Text>}
          {fields.map((field) => (
            <DayTimeField key={field.name} {...field} required />
          ))}
          <Button label={t('common.save')} onPress={submitForm} />
        </>
      )}
    </Formik>
  ))
}
