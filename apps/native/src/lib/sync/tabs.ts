// A phone runs one instance of the app, so it has nothing to coordinate.

export function runExclusive<T>(_name: string, task: () => Promise<T>): Promise<T> {
  return task();
}

export function watchOtherTabs(_onStorageChange: () => void): () => void {
  return () => {};
}
