/** Another tab shares the storage. A page that comes back from the history has missed its writes. */
export function watchStorage(onChange: () => void): () => void {
  const watch = new AbortController();
  const { signal } = watch;
  window.addEventListener("storage", onChange, { signal });
  window.addEventListener(
    "pageshow",
    ({ persisted }) => persisted && onChange(),
    { signal },
  );
  return () => watch.abort();
}
