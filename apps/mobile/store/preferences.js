import { createContext, useContext, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

const STORAGE_KEY = 'toran.preferences.v1';

/**
 * @typedef {object} Preferences The choices that belong to this phone and are not synced.
 * @property {string | null} language Null follows the phone.
 * @property {Record<string, string | null>} venueIdByAccount Null is "All venues".
 * @property {string | null} pushToken Identifies this installation.
 */
const DEFAULT_PREFERENCES = { language: null, venueIdByAccount: {}, pushToken: null };

/**
 * Creates the store of preferences. They are conveniences, so a storage failure is only logged.
 * @param {import('../lib/services/ServicesContext').Services['storage']} storage
 */
function createPreferenceStore(storage) {
  return createStore((set, get) => ({
    preferences: null,

    async loadPreferences() {
      const stored = await storage.getItem(STORAGE_KEY).then(JSON.parse).catch(console.warn);
      set({ preferences: { ...DEFAULT_PREFERENCES, ...stored } });
    },

    async updatePreferences(changes) {
      const preferences = { ...get().preferences, ...changes };
      set({ preferences });
      await storage.setItem(STORAGE_KEY, JSON.stringify(preferences)).catch(console.warn);
    },
  }));
}

const PreferenceContext = createContext(null);

/** Loads the preferences, and renders its children once they are there. */
export function PreferenceProvider({ storage, children }) {
  const [store] = useState(() => createPreferenceStore(storage));
  const isLoaded = useStore(store, (state) => state.preferences !== null);
  useEffect(() => {
    store.getState().loadPreferences();
  }, [store]);
  return isLoaded ? <PreferenceContext value={store}>{children}</PreferenceContext> : null;
}

/** @returns {{ preferences: Preferences, updatePreferences: (changes: object) => Promise<void> }} */
export function usePreferences() {
  return useStore(useContext(PreferenceContext));
}
