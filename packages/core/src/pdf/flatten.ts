import {
  PdfDict,
  PdfNumber,
  type PDF,
  type CheckboxField,
  type DropdownField,
  type ListBoxField,
  type RadioField,
  type TextField,
} from '@libpdf/core'

type Question = TextField | CheckboxField | RadioField | DropdownField | ListBoxField

/** The annotation flags Invisible, Hidden and NoView. */
const UNSEEN_FLAGS = 0b100011
const READ_ONLY_FLAG = 1
/** Annotations that show nothing on the page, or that the library draws itself. */
const NEED_NO_DRAWING = ['Link', 'Popup', 'Widget', 'Highlight', 'Underline', 'StrikeOut', 'Squiggly']
/** The library writes other letters without asking whether the form's font has them, and they come out wrong. */
const PLAIN_LETTERS = /^[ -~\r\n]*$/

function visibleAnnotations(pdf: PDF): PdfDict[] {
  const resolve = pdf.getObject.bind(pdf)
  return pdf
    .getPages()
    .flatMap((page) => [...(page.dict.getArray('Annots', resolve) ?? [])])
    .map((entry) => (entry.type === 'ref' ? resolve(entry) : entry))
    .filter((entry) => entry instanceof PdfDict)
    .filter((annotation) => ((annotation.getNumber('F', resolve)?.value ?? 0) & UNSEEN_FLAGS) === 0)
}

const subtypeOf = (annotation: PdfDict): string => annotation.getName('Subtype')?.value ?? ''

/** Fields that hold a value with no drawing of it, or with one that the form says may be out of date. */
function fieldsLeftToTheReader(pdf: PDF): Question[] {
  const form = pdf.getForm()
  if (!form) return []
  return [
    ...form.getTextFields(),
    ...form.getCheckboxes(),
    ...form.getRadioGroups(),
    ...form.getDropdowns(),
    ...form.getListBoxes(),
  ].filter(
    (field) => form.properties.needAppearances || field.getWidgets().some((widget) => !widget.hasNormalAppearance())
  )
}

function hasPlainValue(field: Question): boolean {
  if (field.type === 'checkbox' || field.type === 'radio') return true
  const labels = field.type === 'text' ? [] : field.getOptions().map(({ display }) => display)
  return PLAIN_LETTERS.test([field.getValue(), ...labels].join())
}

/** Has the library draw the field's value when it flattens the form. */
function markForDrawing(field: Question): void {
  // The library passes over a read-only field.
  field.getDict().set('Ff', PdfNumber.of(field.flags & ~READ_ONLY_FLAG))
  field.needsAppearanceUpdate = true
  for (const widget of field.getWidgets()) {
    // It would keep a list's old drawing, and a box's old tick.
    if (field.type === 'dropdown' || field.type === 'listbox') widget.dict.delete('AP')
    if (field.type === 'checkbox' || field.type === 'radio') {
      const ticked = widget.getOnValue()
      widget.setAppearanceState(ticked && field.getValue() === ticked ? ticked : 'Off')
    }
  }
}

/** A ticked field, none of whose boxes can be told to be the ticked one. */
function hasLostTick(field: Question): boolean {
  if (field.type !== 'checkbox' && field.type !== 'radio') return false
  const value = field.getValue() ?? 'Off'
  return value !== 'Off' && value !== '' && field.getWidgets().every((widget) => widget.appearanceState !== value)
}

/**
 * Makes filled-in fields, signatures, stamps and notes part of their pages, so that they move with them. Returns false
 * if the pages would then lack something that a PDF reader shows.
 */
export function flatten(pdf: PDF): boolean {
  const resolve = pdf.getObject.bind(pdf)
  const isUndrawn = (annotation: PdfDict): boolean =>
    !annotation.has('AP') && !NEED_NO_DRAWING.includes(subtypeOf(annotation))
  const isAnswer = (annotation: PdfDict): boolean =>
    subtypeOf(annotation) === 'Widget' && (annotation.has('V') || !!annotation.getDict('Parent', resolve)?.has('V'))

  // The pages of such a form hold only a request to open it in Adobe's reader.
  if (pdf.getCatalog().getBool('NeedsRendering', resolve)?.value) return false
  const fields = fieldsLeftToTheReader(pdf)
  fields.forEach(markForDrawing)
  if (visibleAnnotations(pdf).some(isUndrawn) || !fields.every(hasPlainValue) || fields.some(hasLostTick)) return false
  pdf.flattenAll()
  // A field that the form does not list, as after joining two PDFs, is not flattened.
  return !visibleAnnotations(pdf).some(isAnswer)
}
