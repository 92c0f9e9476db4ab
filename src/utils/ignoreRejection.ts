/** Resolves when `task` settles. For a task whose failure needs no handling. */
export async function ignoreRejection(task: Promise<unknown>): Promise<void> {
  await Promise.allSettled([task]);
}
