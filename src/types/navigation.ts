import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NodePath } from "./gradebook";

/** The Year and Priorities tabs each have this stack, so that "back" stays in the tab. */
export type ResultsRoutes = {
  Start: undefined;
  Period: { path: NodePath };
  Unit: { path: NodePath };
  Subject: { path: NodePath };
  Exam: undefined;
  AddGrade: undefined;
};

export type TabRoutes = {
  Year: NavigatorScreenParams<ResultsRoutes> | undefined;
  Priorities: undefined;
  Rules: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};
