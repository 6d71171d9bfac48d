import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { Branch } from "@/types/gradebook";
import type { ResultsRoutes } from "@/types/navigation";

const ROUTE_BY_KIND = {
  period: "Period",
  unit: "Unit",
  subject: "Subject",
} as const;

export function useOpenNode(): (node: Branch) => void {
  const navigation = useNavigation<NativeStackNavigationProp<ResultsRoutes>>();
  return ({ kind, id }) => navigation.navigate(ROUTE_BY_KIND[kind], { id });
}
