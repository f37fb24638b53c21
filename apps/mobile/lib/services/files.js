import { File, Paths } from 'expo-file-system';

// Reserved by file systems, or by the URI that names the file.
const UNSAFE_CHARACTERS = /[\s/\\:*?"<>|%#[\]{}^`]+/g;
// 80 characters of three UTF-8 bytes fit the 255 bytes of a file name.
const MAX_BASE_NAME_LENGTH = 80;

/**
 * Refers to a file in the cache directory, which other apps may be given access to.
 * @param {string} fileName A name with an extension; it may hold users' text.
 * @returns {File} The file, which may not exist.
 */
export function getCacheFile(fileName) {
  const safeName = fileName.replace(UNSAFE_CHARACTERS, '-');
  const extensionIndex = safeName.lastIndexOf('.');
  const baseName = [...safeName.slice(0, extensionIndex)].slice(0, MAX_BASE_NAME_LENGTH).join('');
  return new File(Paths.cache, baseName + safeName.slice(extensionIndex));
}

export const files = {
  /** Writes a `Uint8Array` over any file of that name, and resolves with the file's URI. */
  async writeBytes(fileName, bytes) {
    const file = getCacheFile(fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    return file.uri;
  },
  readBytes: (uri) => new File(uri).bytes(),
};
