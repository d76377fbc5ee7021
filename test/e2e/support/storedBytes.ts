import type { Page } from '@playwright/test'

/** All that the page keeps in web storage and IndexedDB, read without the help of the code that wrote it. */
export async function storedBytes(page: Page) {
  const dataUrl = await page.evaluate(async () => {
    const parts: BlobPart[] = []
    const collect = (value: unknown) => {
      if (value instanceof ArrayBuffer || value instanceof Blob || ArrayBuffer.isView(value)) {
        parts.push(value as BlobPart, '\n')
      } else if (Array.isArray(value)) value.forEach(collect)
      else if (value && typeof value === 'object') collect(Object.entries(value))
      else parts.push(`${value}\n`)
    }
    const resultOf = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result)
        request.onerror = () => reject(request.error)
      })

    collect([localStorage, sessionStorage])
    for (const { name } of await indexedDB.databases()) {
      const database = await resultOf(indexedDB.open(name!))
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName)
        collect(await Promise.all([resultOf(store.getAllKeys()), resultOf(store.getAll())]))
      }
      database.close()
    }

    return new Promise<string>((resolve) => {
      const reader = new FileReader()
      reader.onload = () => resolve(reader.result as string)
      reader.readAsDataURL(new Blob(parts))
    })
  })
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64')
}
