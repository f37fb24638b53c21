import { AppError } from './errors';

/** @typedef {import('./schema').components['schemas']} Schemas */

const PUSH_RESULT_STATUSES = [200, 403, 409, 422];

/** Creates the pull and push calls. */
export function createSyncApi(sendRequest) {
  return {
    /** @type {(cursor: string) => Promise<Schemas['PullPage']>} */
    pullChanges: (cursor) => sendRequest({ url: '/sync', params: { since: cursor } }),

    /**
     * Resolves also when a mutation is rejected; `error.status` is then the reply's status.
     * @type {(mutations: Schemas['Mutation'][]) => Promise<Schemas['PushResult']>}
     */
    async pushMutations(mutations) {
      const { status, data: result } = await sendRequest({
        method: 'post',
        url: '/sync/push',
        data: { mutations },
        validateStatus: (replyStatus) => PUSH_RESULT_STATUSES.includes(replyStatus),
        returnsReply: true,
      });
      if (!result.error) return result;
      if (!result.error.mutationId) throw new AppError(result.error.code, result.error.message);
      return { ...result, error: { ...result.error, status } };
    },
  };
}
