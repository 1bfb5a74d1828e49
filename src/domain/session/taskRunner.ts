type Task = (signal: AbortSignal) => Promise<void>;

interface TaskRunner {
  /**
   * Aborts the current task and runs `task` once that has settled, so two tasks never overlap.
   * `task` runs even if it is aborted while it waits, so the writes that precede its first check of `signal` happen.
   */
  replaceTask(task: Task): void;
  /** Aborts the current task and resolves once it has settled. */
  abortTask(): Promise<void>;
}

/** `onError` receives the errors of tasks that were not aborted. */
export function createTaskRunner(onError: (error: unknown) => void): TaskRunner {
  let abortController = new AbortController();
  let lastTask = Promise.resolve();

  return {
    replaceTask(task) {
      abortController.abort();
      abortController = new AbortController();
      const { signal } = abortController;
      lastTask = lastTask
        .then(() => task(signal))
        .catch((error: unknown) => {
          if (!signal.aborted) onError(error);
        });
    },
    abortTask() {
      abortController.abort();
      return lastTask;
    },
  };
}
