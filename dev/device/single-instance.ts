/** A phone runs one process of the app. Two tabs would be two writers on one vault. */
export function stopOtherInstances(): Promise<void> {
  return new Promise((resolve) => {
    // The lock is held until another tab takes it, which rejects this request.
    navigator.locks
      .request('dev.appInstance', { steal: true }, () => new Promise(() => resolve()))
      .catch(() => window.top?.location.replace('/stopped.html'));
  });
}
