const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

/** Such a rejection may end when another phone sends again a record that a restore lost. */
const mayNeedLostRecord = ({ rejection, isResent }) =>
  rejection && (isResent || rejection.code === 'not_found');

/** Returns a function that pulls until the replica has the server's latest version. */
export function createPuller({ api, replica, clock, checkRunning, onProgress }) {
  // Nothing shows before the last page, because a record may refer to one in a later page. What
  // has arrived outlives a failed request, so that the next attempt continues after it.
  let pull = null;

  /** Stores a reset's pages while the server prepares the next one. */
  async function stagePages() {
    if (!pull?.reset) return;
    await yieldToEventLoop();
    for (const page of pull.pages.splice(0)) await pull.reset.addPage(page);
  }

  async function fetchPages() {
    for (;;) {
      const cursor = (pull ?? replica.getCheckpoint())?.cursor ?? '';
      const staging = stagePages();
      const page = await api.sync.pullChanges(cursor).finally(() => staging);
      checkRunning();
      if (page.isReset || cursor === '') pull = { pages: [], reset: replica.beginReset() };
      pull = { ...pull, cursor: page.cursor, pages: [...(pull?.pages ?? []), page] };
      if (!page.hasMore) return page;
      onProgress(page.accountVersion / page.latestVersion);
    }
  }

  return async function pullChanges() {
    const previousCheckpoint = replica.getCheckpoint();
    const { cursor, epoch, serverTime, accountVersion } = await fetchPages();
    const clockOffsetMs = Date.parse(serverTime) - clock.now();

    // After a restore, the server may have lost anything that it acknowledged or rejected against.
    await replica.queue.requeueLog(epoch);
    if (previousCheckpoint && previousCheckpoint.epoch !== epoch) {
      await replica.queue.resend((entry) => entry.rejection || entry.appliedVersion !== undefined);
    } else if (previousCheckpoint?.accountVersion !== accountVersion) {
      await replica.queue.resend(mayNeedLostRecord);
    }
    checkRunning();

    replica.applyPull({ cursor, epoch, accountVersion, clockOffsetMs }, pull);
    pull = null;
    await replica.savePull();
  };
}
