import type { RepeatDraft } from '@tendfold/core/repeats'
import { getIn, setIn, useFormikContext } from 'formik'

/** Where a form keeps one value of the repeat that is at `name`. With no name, it is among the form's own values. */
export const repeatFieldName = (name: string | undefined, key: string): string => (name ? `${name}.${key}` : key)

interface HeldRepeat {
  draft: RepeatDraft
  /** As it was when the form opened. */
  opened: RepeatDraft
  update(patch: Partial<RepeatDraft>): void
}

export function useRepeatDraft(name: string | undefined): HeldRepeat {
  const { values, initialValues, setValues } = useFormikContext<object>()
  const draftIn = (form: object): RepeatDraft => getIn(form, name ?? [])
  return {
    draft: draftIn(values),
    opened: draftIn(initialValues),
    update: (patch) =>
      void setValues((form) => (name ? setIn(form, name, { ...draftIn(form), ...patch }) : { ...form, ...patch })),
  }
}
