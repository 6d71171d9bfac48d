import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import { activeProfile } from "@/gradebook";
import { AddGradeScreen } from "@/screens/add-grade-screen";
import { DetailScreen } from "@/screens/detail-screen";
import { ExamScreen } from "@/screens/exam-screen";
import { PrioritiesScreen } from "@/screens/priorities-screen";
import { YearScreen } from "@/screens/year-screen";
import { useSnapshotStore } from "@/stores/snapshot-store";
import type { ResultsRoutes } from "@/types/navigation";
import { frameScreen } from "./screen-frame";

const Stack = createNativeStackNavigator<ResultsRoutes>();

function ResultsStack({ start }: { start: ComponentType }) {
  // From the store, since a hidden tab holds the profile that it last showed.
  const id = useSnapshotStore(({ saved }) => activeProfile(saved)?.id);
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={frameScreen}
    >
      <Stack.Screen name="Start" component={start} />
      {/* Switching profile closes the other profile's screens. */}
      <Stack.Group navigationKey={id}>
        <Stack.Screen name="Period" component={DetailScreen} />
        <Stack.Screen name="Unit" component={DetailScreen} />
        <Stack.Screen name="Subject" component={DetailScreen} />
        <Stack.Screen name="AddGrade" component={AddGradeScreen} />
        <Stack.Screen name="Exam" component={ExamScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

export function YearStack() {
  return <ResultsStack start={YearScreen} />;
}

export function PrioritiesStack() {
  return <ResultsStack start={PrioritiesScreen} />;
}
