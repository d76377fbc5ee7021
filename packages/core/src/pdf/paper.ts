/** In points. */
export interface Paper {
  width: number
  height: number
  margin: number
}

/** Lays HTML out on pages, on the device. It leaves no file behind, whether or not it succeeds. */
export interface Printer {
  toPdf(html: string, paper: Paper): Promise<Uint8Array>
}

const LETTER: Paper = { width: 612, height: 792, margin: 54 }
const A4: Paper = { width: 595, height: 842, margin: 54 }
/** As Unicode's CLDR lists them. */
const LETTER_COUNTRIES = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE']

export function paperFor(country: string | undefined): Paper {
  return LETTER_COUNTRIES.includes(country ?? '') ? LETTER : A4
}
