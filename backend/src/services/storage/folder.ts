import { access, constants, mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { idSchema } from '@tendfold/api'
import type { BlobStore, FileKey } from './types'

const UNFINISHED = '.part'
const FOLDER_OPTIONS = { recursive: true, mode: 0o700 } as const

/** Keeps each file at `root/section/file`. */
export async function openFolderStore(root: string): Promise<BlobStore> {
  const folderOf = (sectionId: string): string => join(root, idSchema.parse(sectionId))
  const pathOf = ({ sectionId, fileId }: FileKey): string => join(folderOf(sectionId), idSchema.parse(fileId))
  const check = (): Promise<void> => access(root, constants.W_OK)

  await mkdir(root, FOLDER_OPTIONS)
  await check()
  return {
    check,
    async write(key, chunks) {
      const folder = folderOf(key.sectionId)
      const path = pathOf(key)
      if (await mkdir(folder, FOLDER_OPTIONS)) await syncFolder(root)
      try {
        await writeFile(path + UNFINISHED, chunks, { flag: 'wx', mode: 0o600, flush: true })
        await rename(path + UNFINISHED, path)
      } catch (error) {
        await rm(path + UNFINISHED, { force: true })
        throw error
      }
      await syncFolder(folder)
      return (await stat(path)).size
    },
    async open(key) {
      const stats = await stat(pathOf(key)).catch(unlessMissing)
      const file = stats && (await open(pathOf(key)).catch(unlessMissing))
      return file && { size: stats.size, stream: file.createReadStream() }
    },
    has: async (key) => Boolean(await stat(pathOf(key)).catch(unlessMissing)),
    async list(sectionId) {
      const names = (await readdir(folderOf(sectionId)).catch(unlessMissing)) ?? []
      return names.filter((name) => !name.endsWith(UNFINISHED))
    },
    async remove(key) {
      await rm(pathOf(key) + UNFINISHED, { force: true })
      await rm(pathOf(key), { force: true })
    },
  }
}

/** A file that was just created or renamed survives a power cut only once its folder is flushed. */
async function syncFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return
  const folder = await open(path)
  await folder.sync().finally(() => folder.close())
}

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error
}
