export { BackupSection } from "./backup-section";
export { pickAndRestore } from "./restore-sheet";
export { UnreadProfiles } from "./unread-profiles";
