import { getDocumentAsync } from 'expo-document-picker';

export const documentPicker = {
  /**
   * @param {string[]} mimeTypes
   * @returns {Promise<{ uri: string, name: string, size?: number } | null>} Null when cancelled.
   */
  async pickDocument(mimeTypes) {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
    if (canceled) return null;
    const [{ uri, name, size }] = assets;
    return { uri, name, size };
  },
};
