// The C++ side of react-native-quick-crypto, after its source, as far as an export reaches it. Both use OpenSSL.
import { createCipheriv, createDecipheriv, createHash, getCipherInfo } from 'node:crypto'

/** Nitro passes whole buffers, and refuses a view of one. */
function bytesOf(buffer) {
  if (buffer?.[Symbol.toStringTag] !== 'ArrayBuffer') throw new Error('Expected an ArrayBuffer')
  return new Uint8Array(buffer)
}

const bufferOf = (bytes) => new Uint8Array(bytes).buffer

const HYBRID_OBJECTS = {
  Utils: () => ({}),
  Cipher: () => ({ getCipherInfo: (name) => getCipherInfo(name) }),

  CipherFactory: () => ({
    createCipher({ isCipher, cipherType, cipherKey, iv }) {
      const aes = (isCipher ? createCipheriv : createDecipheriv)(cipherType, bytesOf(cipherKey), bytesOf(iv))
      return {
        setAutoPadding: (isPadded) => Boolean(aes.setAutoPadding(isPadded)),
        update: (data) => bufferOf(aes.update(bytesOf(data))),
        final: () => bufferOf(aes.final()),
      }
    },
  }),

  Hash() {
    let hash
    return {
      createHash: (name) => void (hash = createHash(name)),
      update: (data) => void hash.update(bytesOf(data)),
      digest: () => bufferOf(hash.digest()),
    }
  },
}

export const quickCryptoModules = {
  NitroModules: {
    install() {
      globalThis.NitroModulesProxy = { createHybridObject: (name) => HYBRID_OBJECTS[name]() }
    },
  },
  QuickBase64: {},
}
