/** Returns a function that runs tasks one at a time, in order. A failed task blocks no later one. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
