import { z } from 'zod'
import { idSchema, secretSchema } from './common'

export const loginSchema = z.object({ loginToken: secretSchema })

export const tokenSchema = z.object({ accountId: idSchema, token: z.string() })
export type IssuedToken = z.infer<typeof tokenSchema>
