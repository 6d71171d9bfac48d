import { View } from "react-native";
import { Heading, Note } from "@/components/ui";

export interface ListHeadingProps {
  title: string;
  note?: string;
}

/** A heading among a list's rows. */
export function ListHeading({ title, note }: ListHeadingProps) {
  return (
    <View className="px-4 pt-4">
      <Heading title={title} />
      {note !== undefined && <Note text={note} />}
    </View>
  );
}
