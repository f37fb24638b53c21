/** Returns a function that pulls until the replica has the server's latest version. */
export function createPuller({ api, replica, clock, checkRunning, onProgress }) {
  // Pages are staged until the last one, because a record may refer to one in a later page. They
  // outlive a failed request, so that the next attempt continues after them.
  let pages = [];

  async function fetchPages() {
    for (;;) {
      const cursor = (pages[pages.length - 1] ?? replica.getCheckpoint())?.cursor ?? '';
      const page = await api.sync.pullChanges(cursor);
      checkRunning();
      pages = page.isReset ? [page] : [...pages, page];
      if (!page.hasMore) return page;
      onProgress(page.accountVersion / page.latestVersion);
    }
  }

  return async function pullChanges() {
    const previousCheckpoint = replica.getCheckpoint();
    const { epoch, serverTime, accountVersion } = await fetchPages();
    const clockOffsetMs = Date.parse(serverTime) - clock.now();

    // After a restore, the server may have lost anything that it acknowledged or rejected against.
    await replica.queue.requeueLog(epoch);
    if (previousCheckpoint && previousCheckpoint.epoch !== epoch) {
      await replica.queue.resend((entry) => entry.rejection || entry.appliedVersion !== undefined);
    } else if (previousCheckpoint?.accountVersion !== accountVersion) {
      // A resent mutation may need a record that another phone has only now sent again.
      await replica.queue.resend((entry) => entry.isResent && entry.rejection);
    }
    checkRunning();

    replica.applyPull({ pages, isReset: pages[0].isReset || !previousCheckpoint, clockOffsetMs });
    pages = [];
    await replica.savePull();
  };
}
