import type { NavigatorScreenParams } from "@react-navigation/native";

/** The Year and Priorities tabs each have this stack, so that "back" stays in the tab. */
export type ResultsRoutes = {
  Start: undefined;
  Period: { id: string };
  Unit: { id: string };
  Subject: { id: string };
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
