/**
 * Simulates the end of a process. From then on, no call through the gate takes
 * effect or returns, so code that is still running can change nothing.
 */
export function createProcessGate() {
  let remainingStepCount = Infinity;
  let reportEnd: () => void;
  const ended = new Promise<void>(resolve => {
    reportEnd = resolve;
  });

  /** Each call has two steps: before its effect, and before its result. */
  async function passStep() {
    remainingStepCount -= 1;
    if (remainingStepCount < 0) {
      reportEnd();
      await new Promise(() => {});
    }
  }

  function guard<Args extends unknown[], Result>(
    call: (...args: Args) => Promise<Result>,
  ) {
    return async (...args: Args): Promise<Result> => {
      await passStep();
      try {
        return await call(...args);
      } finally {
        await passStep();
      }
    };
  }

  return {
    guard,
    ended,
    endAfter: (stepCount: number) => {
      remainingStepCount = stepCount;
    },
  };
}

export type ProcessGate = ReturnType<typeof createProcessGate>;
