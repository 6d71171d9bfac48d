import { useNavigation, type NavigationProp } from "@react-navigation/native";
import type { TabRoutes } from "@/types/navigation";

/** From outside the result stacks, Exam Mode opens in the Year tab. */
export function useOpenExam(): () => void {
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  return () =>
    navigation.navigate("Year", { screen: "Exam", initial: false, pop: true });
}
