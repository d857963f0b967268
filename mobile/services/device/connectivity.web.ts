// NetInfo's web version misses these two events wherever `navigator.connection` exists.
export function watchConnectivity(report: (online: boolean) => void): () => void {
  const update = () => report(navigator.onLine);
  update();
  window.addEventListener('online', update);
  window.addEventListener('offline', update);
  return () => {
    window.removeEventListener('online', update);
    window.removeEventListener('offline', update);
  };
}
