export function onNetworkChange(
  listener: (connected: boolean) => void,
): () => void {
  const report = (): void => listener(navigator.onLine);
  const listening = new AbortController();
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, report, {signal: listening.signal});
  }
  return () => listening.abort();
}
