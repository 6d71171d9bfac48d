export { BackupSection } from "./backup-section";
export { RestoreSheet } from "./restore-sheet";
export { UnreadProfiles } from "./unread-profiles";
