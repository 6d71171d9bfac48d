export { CrashGuard } from "./crash-guard";
export { LoadProblems, UnreadNotices } from "./load-problems";
export { RestartPrompt } from "./restart-prompt";
