import { View } from "react-native";
import { AppText, Note } from "@/components/ui";
import type { Needed } from "@/i18n";
import { BadgeLine, SimulatedBadge } from "./status-line";

export function NeededLines({ lines, simulated }: Needed) {
  const [headline, ...details] = lines;
  if (headline === undefined) return null;
  return (
    <View>
      <BadgeLine>
        <AppText variant="label" className="shrink">
          {headline}
        </AppText>
        {simulated && <SimulatedBadge />}
      </BadgeLine>
      {details.map((text) => (
        <Note key={text} text={text} />
      ))}
    </View>
  );
}
