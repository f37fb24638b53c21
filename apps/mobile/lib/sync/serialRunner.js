/** Returns a function that runs each task after the previous one has settled. */
export function createSerialRunner() {
  let previousTask = Promise.resolve();
  return function runSerially(task) {
    previousTask = previousTask.then(
      () => task(),
      () => task(),
    );
    return previousTask;
  };
}
