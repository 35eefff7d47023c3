export function watchNetwork(onChange: (isOnline: boolean) => void): () => void {
  const report = () => onChange(navigator.onLine);
  const watching = new AbortController();
  addEventListener('online', report, { signal: watching.signal });
  addEventListener('offline', report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
