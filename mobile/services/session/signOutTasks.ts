type Task = () => unknown;

const tasks = new Set<Task>();

/** Adds clean-up to sign-out. It runs first, while the token still works unless it was revoked. */
export function onSignOut(task: Task): () => void {
  tasks.add(task);
  return () => void tasks.delete(task);
}

export async function runSignOutTasks(): Promise<void> {
  await Promise.allSettled([...tasks].map(async (task) => task()));
}
