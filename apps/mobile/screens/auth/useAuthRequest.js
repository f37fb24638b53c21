import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../components/form';
import { useActions } from '../../store/hooks';

/**
 * Runs a sign-in request, and keeps its failure on screen until the next attempt.
 * @param {(...parameters: any[]) => Promise<unknown>} sendRequest
 * @returns {{ run: Function, isRunning: boolean, error: Error | null, clearError: () => void }}
 */
export function useAuthRequest(sendRequest) {
  const [error, setError] = useState(null);
  const action = useAsyncAction(async (...parameters) => {
    setError(null);
    await sendRequest(...parameters).catch(setError);
  });
  return { ...action, error, clearError: () => setError(null) };
}

/** @returns {(recipient: { phone: string } | { email: string }) => Promise<void>} Sends a code or link. */
export function useSignInMessageSender() {
  const { i18n } = useTranslation();
  const { api } = useActions();
  return (recipient) => {
    const body = { ...recipient, language: i18n.language };
    return recipient.phone ? api.auth.requestOtp(body) : api.auth.requestLink(body);
  };
}
