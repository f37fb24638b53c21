import { useCallback, useEffect, useState } from 'react';

import { useActions, useAppStore } from './hooks';

/**
 * Loads data that is not synced, and loads it again when the connection returns.
 * @template T
 * @param {(api: object) => Promise<T>} fetchData A function whose identity does not change.
 * @returns {{ data?: T, error?: Error, reload: () => Promise<void> }} Neither is set while loading.
 */
export function useServerData(fetchData) {
  const { api } = useActions();
  const isOnline = useAppStore((state) => state.sync.isOnline);
  const [result, setResult] = useState({});

  const reload = useCallback(
    () =>
      fetchData(api).then(
        (data) => setResult({ data }),
        (error) => setResult(({ data }) => ({ data, error })),
      ),
    [api, fetchData],
  );

  useEffect(() => {
    reload();
  }, [reload, isOnline]);

  return { ...result, reload };
}

const fetchClientConfig = (api) => api.config.getClientConfig();

/** @returns {import('../lib/api/schema').components['schemas']['ClientConfig'] | undefined} */
export function useClientConfig() {
  return useServerData(fetchClientConfig).data;
}
