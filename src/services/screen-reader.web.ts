/** In a browser the roles "alert" and "status" speak for themselves. */
export function announce(): void {}

export function moveFocusTo(title: HTMLElement): void {
  // After the modal has noted which control to give the focus back to.
  queueMicrotask(() => {
    if (document.activeElement instanceof HTMLInputElement) return;
    title.tabIndex = -1;
    title.style.outline = "none";
    title.focus({ preventScroll: true });
  });
}

/** A page cannot tell, and react-native-web always answers that one is on. */
export function watchScreenReader(): () => void {
  return () => undefined;
}
