import { createTaskRunner, type TaskOutcome } from './taskRunner';

/** Runs each task with its outcomes in turn, and returns the start time of each attempt by task id. */
async function runTasks(outcomesById: Record<string, TaskOutcome[]>, notBefore?: number) {
  const startTimesById: Record<string, number[]> = {};
  const runner = createTaskRunner({
    concurrency: 1,
    listTasks: () =>
      Object.entries(outcomesById).flatMap(([id, outcomes]) => (outcomes.length ? [{ id, notBefore }] : [])),
    async runTask({ id }) {
      (startTimesById[id] ??= []).push(Date.now());
      return outcomesById[id]?.shift() ?? 'finished';
    },
  });
  runner.scheduleTasks();
  await jest.runAllTimersAsync();
  return startTimesById;
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('the delay after a failure doubles up to one minute', async () => {
  const { task } = await runTasks({ task: Array(9).fill('failed') });

  expect(task?.map((time) => time / 1000)).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('a failing task does not hold back the next one', async () => {
  const startTimes = await runTasks({ first: ['failed', 'finished'], second: ['finished'] });

  expect(startTimes).toEqual({ first: [0, 1000], second: [0] });
});

test('polling does not lengthen the backoff of a later failure', async () => {
  const { task } = await runTasks({ task: ['pending', 'failed', 'finished'] });

  expect(task).toEqual([0, 250, 1250]);
});

test('a task does not start before notBefore', async () => {
  const { task } = await runTasks({ task: ['finished'] }, 10_000);

  expect(task).toEqual([10_000]);
});
