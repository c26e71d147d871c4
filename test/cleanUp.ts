type CleanUpTask = () => unknown;

const tasks: CleanUpTask[] = [];

/** Runs `task` after the current test. Tasks run in the reverse order of their registration. */
export function registerCleanUp(task: CleanUpTask): void {
  tasks.unshift(task);
}

afterEach(async () => {
  for (const task of tasks.splice(0)) {
    await task();
  }
});
