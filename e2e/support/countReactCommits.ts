declare global {
  var reactCommitCount: number;
}

/** Runs in the page, and counts commits through React's DevTools hook. */
export function countReactCommits(): void {
  globalThis.reactCommitCount = 0;
  Object.assign(globalThis, {
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => (globalThis.reactCommitCount += 1),
    },
  });
}
