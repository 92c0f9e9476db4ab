/** Runs the tasks of one `key` one at a time, in order. */
export type RunExclusive = <Result>(
  key: string,
  task: () => Promise<Result>,
) => Promise<Result>;
