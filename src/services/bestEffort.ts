/** Runs `task` and discards its error. For feedback whose failure must not interrupt a workout. */
export function runBestEffort(task: () => unknown): void {
  new Promise((resolve) => resolve(task())).catch(() => undefined);
}
