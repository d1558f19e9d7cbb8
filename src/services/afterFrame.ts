/** The work for after the coming frame. A log leaves several pieces, which share one timer. */
let waiting: Set<{ work(): void }> | undefined;

function awaitFrame() {
  const tasks: typeof waiting = new Set();
  requestAnimationFrame(() => {
    waiting = undefined;
    setTimeout(() => tasks.forEach(task => task.work()));
  });
  return tasks;
}

/** Runs once the screen has drawn what was just rendered. Returns the way to call that off. */
export function afterFrame(work: () => void): () => void {
  const task = { work };
  const tasks = (waiting ??= awaitFrame()).add(task);
  return () => {
    tasks.delete(task);
  };
}
