const failures = new Set<() => void>();

/** Makes a loader that always returns the same promise, as React's `use` needs. */
export function loadOnce<T>(start: () => Promise<T>): () => Promise<T> {
  let loading: Promise<T> | undefined;
  return () => {
    if (loading) return loading;
    const started = start();
    started.then(
      // With these fields `use` returns at once, instead of showing its fallback for a moment.
      (value) => void Object.assign(started, { status: 'fulfilled', value }),
      () => failures.add(() => (loading = undefined)),
    );
    return (loading = started);
  };
}

/** Lets every loader that has failed try again. */
export function forgetFailedLoads(): void {
  failures.forEach((forget) => forget());
  failures.clear();
}
