import { z } from 'zod'

export const kindSchemas = {
  contact: z.looseObject({
    name: z.string(),
    category: z.string(),
    phone: z.string().optional(),
    notes: z.string().optional(),
  }),
}
