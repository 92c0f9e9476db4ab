/** Shares one promise between all callers, and loads again after a rejection. */
export function memoizeUntilRejected<Value>(
  load: () => Promise<Value>,
): () => Promise<Value> {
  let promise: Promise<Value> | undefined;
  return () => {
    promise ??= load().catch((error: unknown) => {
      promise = undefined;
      throw error;
    });
    return promise;
  };
}
