const RETRY_DELAYS = {
  failed: { initialMs: 1000, factor: 2, maxMs: 60_000 },
  pending: { initialMs: 250, factor: 1.05, maxMs: 5000 },
};

/** A `failed` task is retried with backoff, and a `pending` one is polled. */
export type TaskOutcome = 'finished' | keyof typeof RETRY_DELAYS;

interface Task {
  id: string;
  /** The earliest start, in milliseconds since the epoch. */
  notBefore?: number;
}

interface TaskRunnerOptions<RunnableTask> {
  concurrency: number;
  listTasks(): RunnableTask[];
  /** Must not reject. */
  runTask(task: RunnableTask): Promise<TaskOutcome>;
}

/** Runs tasks in order. Each has its own backoff, so one that keeps failing does not hold back the others. */
export function createTaskRunner<RunnableTask extends Task>(options: TaskRunnerOptions<RunnableTask>) {
  const runningIds = new Set<string>();
  const retries = new Map<string, { outcome: TaskOutcome; count: number; startTime: number }>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getStartTime(task: Task): number {
    return Math.max(task.notBefore ?? 0, retries.get(task.id)?.startTime ?? 0);
  }

  function recordOutcome(taskId: string, outcome: TaskOutcome) {
    if (outcome === 'finished') {
      retries.delete(taskId);
      return;
    }
    const lastRetry = retries.get(taskId);
    const count = lastRetry?.outcome === outcome ? lastRetry.count : 0;
    const { initialMs, factor, maxMs } = RETRY_DELAYS[outcome];
    const startTime = Date.now() + Math.min(initialMs * factor ** count, maxMs);
    retries.set(taskId, { outcome, count: count + 1, startTime });
  }

  async function startTask(task: RunnableTask) {
    runningIds.add(task.id);
    recordOutcome(task.id, await options.runTask(task));
    runningIds.delete(task.id);
    scheduleTasks();
  }

  /** Call whenever the result of `listTasks` may have changed. */
  function scheduleTasks() {
    clearTimeout(timer);
    if (runningIds.size >= options.concurrency) {
      return;
    }
    const idleTasks = options.listTasks().filter(({ id }) => !runningIds.has(id));
    const dueTask = idleTasks.find((task) => getStartTime(task) <= Date.now());
    if (dueTask) {
      void startTask(dueTask);
      scheduleTasks();
    } else if (idleTasks.length > 0) {
      timer = setTimeout(scheduleTasks, Math.min(...idleTasks.map(getStartTime)) - Date.now());
    }
  }

  return { scheduleTasks, clearRetryDelays: () => retries.clear() };
}
