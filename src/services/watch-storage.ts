/** Returns the function that stops watching. */
export type WatchStorage = (onChange: () => void) => () => void;

/** On a phone nothing else writes to the app's storage. */
export const watchStorage: WatchStorage = () => () => undefined;
