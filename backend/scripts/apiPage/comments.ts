import { fileURLToPath } from 'node:url'
import ts from 'typescript'

const API_ENTRY = fileURLToPath(new URL('../../../packages/api/src/index.ts', import.meta.url))

/** The doc comments of the wire's schemas, under `batchSchema`, and of their fields, under `batchSchema.keyId`. */
export function readSchemaComments(): Map<string, string> {
  const options = { moduleResolution: ts.ModuleResolutionKind.Bundler, lib: ['lib.es2022.d.ts'], types: [] }
  const program = ts.createProgram([API_ENTRY], options)
  const checker = program.getTypeChecker()
  const source = program.getSourceFile(API_ENTRY)
  const entry = source && checker.getSymbolAtLocation(source)
  if (!entry) throw new Error(`Could not read ${API_ENTRY}`)

  const commentOf = (symbol: ts.Symbol): string =>
    ts.displayPartsToString(symbol.getDocumentationComment(checker)).replace(/\s+/g, ' ')
  const comments = new Map<string, string>()
  for (const schema of checker.getExportsOfModule(entry)) {
    comments.set(schema.name, commentOf(schema))
    const shape = checker.getTypeOfSymbol(schema).getProperty('shape')
    for (const field of shape ? checker.getTypeOfSymbol(shape).getProperties() : []) {
      comments.set(`${schema.name}.${field.name}`, commentOf(field))
    }
  }
  return comments
}
