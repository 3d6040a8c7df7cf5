export const missesChangesInBackground = false;

// NetInfo's web build follows navigator.connection, which stays silent for some losses of the network.
export function watchConnection(report: (online: boolean) => void): () => void {
  const check = (): void => report(navigator.onLine);
  const watching = new AbortController();
  for (const event of ["online", "offline"]) window.addEventListener(event, check, { signal: watching.signal });
  check();
  return () => watching.abort();
}
