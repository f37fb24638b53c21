/** @typedef {import('./schema').components['schemas']} Schemas */

/** Creates the sign-in and session calls. */
export function createAuthApi(sendRequest) {
  const post = (url, data) => sendRequest({ method: 'post', url, data });
  return {
    /** @type {(body: Schemas['OtpRequest']) => Promise<void>} */
    requestOtp: (body) => post('/auth/otp/request', body),
    /** @type {(body: Schemas['OtpVerification']) => Promise<Schemas['Session']>} */
    verifyOtp: (body) => post('/auth/otp/verify', body),
    /** @type {(body: Schemas['LinkRequest']) => Promise<void>} */
    requestLink: (body) => post('/auth/link/request', body),
    /** @type {(body: Schemas['LinkVerification']) => Promise<Schemas['Session']>} */
    verifyLink: (body) => post('/auth/link/verify', body),
    /** @type {() => Promise<Schemas['Membership'][]>} */
    listMemberships: () => sendRequest({ url: '/auth/memberships' }),
    /** @type {(accountId: string) => Promise<Schemas['Session']>} */
    switchAccount: (accountId) => post('/auth/switch-account', { accountId }),
    logout: () => post('/auth/logout'),
  };
}
