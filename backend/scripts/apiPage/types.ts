import * as wire from '@tendfold/api'
import { z } from 'zod'
import { readSchemaComments } from './comments'

type JsonSchema = z.core.JSONSchema.JSONSchema

const registry = z.registry<{ id: string }>()
for (const [id, value] of Object.entries(wire)) if (value instanceof z.ZodType) registry.add(value, { id })

function titleOf(id: string): string {
  return id.replace(/Schema$/, '').replace(/^./, (first) => first.toUpperCase())
}

function linkTo(id: string): string {
  return `[${titleOf(id)}](#${titleOf(id).toLowerCase()})`
}

export function linkToSchema(schema: unknown): string {
  const id = schema instanceof z.ZodType && registry.get(schema)?.id
  if (!id) throw new Error("A route's schemas must be exported by @tendfold/api")
  return linkTo(id)
}

export function table([headings = [], ...rows]: (string | number)[][]): string {
  return [headings, headings.map(() => '-'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n')
}

function range(min: number | undefined, max: number | undefined, unit: string): string | undefined {
  if (max === undefined) return undefined
  if (min === max) return `${max} ${unit}`
  return min ? `${min} to ${max} ${unit}` : `at most ${max} ${unit}`
}

function describe(schema: JsonSchema): string {
  if (schema.$ref) return linkTo(schema.$ref)
  const choices = schema.anyOf ?? schema.oneOf
  if (choices) return choices.map(describe).join(' or ')
  const values = schema.const === undefined ? schema.enum : [schema.const]
  if (values) return values.map((value) => `\`${JSON.stringify(value)}\``).join(' or ')
  return [
    schema.items ? `list of ${describe(schema.items as JsonSchema)}` : schema.type,
    schema.pattern && `\`${schema.pattern}\``,
    schema.minimum !== undefined && `${schema.minimum} or more`,
    range(schema.minLength, schema.maxLength, 'characters'),
    range(schema.minItems, schema.maxItems, 'entries'),
  ]
    .filter(Boolean)
    .join(', ')
}

function define(schema: JsonSchema, noteOn: (field: string) => string): string {
  if (schema.oneOf?.some(({ properties }) => properties)) {
    return schema.oneOf.map((choice) => define(choice, noteOn)).join('\n\nor\n\n')
  }
  if (!schema.properties) return `Type: ${describe(schema)}.`
  const rows = Object.entries(schema.properties as Record<string, JsonSchema>).map(([name, field]) => {
    const isRequired = schema.required?.includes(name) && field.default === undefined
    return [`\`${name}\``, describe(field) + (isRequired ? '' : ', optional'), noteOn(name)]
  })
  const width = rows.some(([, , note]) => note) ? 3 : 2
  return table([['Field', 'Type', 'Notes'], ...rows].map((cells) => cells.slice(0, width)))
}

/** A heading and a definition for each schema but the refusal, which the page sets out by status. */
export function renderTypes(): string {
  const comments = readSchemaComments()
  const { schemas } = z.toJSONSchema(registry, { uri: (id) => id })
  return Object.entries(schemas)
    .filter(([id]) => id !== registry.get(wire.refusalSchema)?.id)
    .sort(([first], [second]) => titleOf(first).localeCompare(titleOf(second), 'en'))
    .flatMap(([id, schema]) => [
      `### ${titleOf(id)}`,
      comments.get(id),
      define(schema, (field) => comments.get(`${id}.${field}`) ?? ''),
    ])
    .join('\n\n')
}
