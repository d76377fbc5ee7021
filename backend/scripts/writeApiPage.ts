import { writeFile } from 'node:fs/promises'
import { API_PAGE_PATH, renderApiPage } from './apiPage/page'

await writeFile(API_PAGE_PATH, await renderApiPage())
