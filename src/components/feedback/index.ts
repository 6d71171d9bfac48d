export { CrashGuard } from "./crash-guard";
export { LoadProblems } from "./load-problems";
export { RestartPrompt } from "./restart-prompt";
