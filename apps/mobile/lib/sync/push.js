import { AppError } from '../api/errors';
import { MAX_MUTATIONS_PER_PUSH } from '../domain/limits';

/** A character takes at most 3 bytes, which keeps a push under the server's 5 MB. */
const MAX_PUSH_LENGTH = 1_600_000;
/** React Native on Android reports OkHttp's call timeout as a network error, which is `offline`. */
const OVERSIZED_PUSH_CODES = ['timeout', 'offline', 'limit_exceeded'];

function takeBatch(entries, maxCount) {
  const mutations = [];
  let length = 0;
  for (const { mutation } of entries.slice(0, maxCount)) {
    length += JSON.stringify(mutation).length;
    if (length > MAX_PUSH_LENGTH) break;
    mutations.push(mutation);
  }
  return mutations;
}

/** Returns a function that pushes every sendable mutation, and resolves to how many had an outcome. */
export function createPusher({ api, queue, checkRunning, onProgress }) {
  // Halved after a timeout, so that a long queue still drains over a weak connection.
  let maxBatchCount = MAX_MUTATIONS_PER_PUSH;

  async function pushBatch(mutations) {
    try {
      const result = await api.sync.pushMutations(mutations);
      maxBatchCount = Math.min(maxBatchCount * 2, MAX_MUTATIONS_PER_PUSH);
      return result;
    } catch (error) {
      if (OVERSIZED_PUSH_CODES.includes(error.code)) {
        maxBatchCount = Math.ceil(mutations.length / 2);
      }
      throw error;
    }
  }

  return async function pushQueue() {
    let sentCount = 0;
    let entries = queue.listSendableEntries();
    while (entries.length > 0) {
      const result = await pushBatch(takeBatch(entries, maxBatchCount));
      checkRunning();
      const outcomeCount = result.appliedMutationIds.length + (result.error ? 1 : 0);
      if (outcomeCount === 0) throw new AppError('internal', 'push reply names no mutation');
      await queue.recordPushResult(result);
      sentCount += outcomeCount;
      entries = queue.listSendableEntries();
      onProgress(sentCount / (sentCount + entries.length));
    }
    return sentCount;
  };
}
