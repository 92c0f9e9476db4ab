/** Under Jest's fake timers, fires the timers in order until `promise` settles. */
export async function runWithTimers<Result>(
  promise: Promise<Result>,
): Promise<Result> {
  let isSettled = false;
  const markSettled = () => {
    isSettled = true;
  };
  promise.then(markSettled, markSettled);
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) {
    await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
}
