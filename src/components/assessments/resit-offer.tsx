import { useState } from "react";
import { View } from "react-native";
import { Button, TextButton } from "@/components/ui";
import { isResitDue } from "@/engine";
import { holderAt, resitSlots, slotKey } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import type { Place, Slot } from "@/types/gradebook";

interface ResitOfferProps {
  place: Place;
  onOpen: (slot: Slot) => void;
}

/** Out of sight until a result is failed. Where several things could be sat again, it asks which. */
export function ResitOffer({ place, onOpen }: ResitOfferProps) {
  const evaluation = useEvaluation();
  const { t, name } = useTranslator();
  const [isAsking, setAsking] = useState(false);
  const { profile } = evaluation;
  const choices = isResitDue(evaluation, place)
    ? resitSlots(profile, place)
    : [];
  const [first] = choices;
  if (!first) return null;

  function choose(slot: Slot): void {
    setAsking(false);
    onOpen(slot);
  }

  return (
    <>
      <TextButton
        icon="refresh"
        label={t("add.resit")}
        onPress={() =>
          choices.length > 1 ? setAsking(!isAsking) : choose(first.slot)
        }
      />
      {isAsking && (
        <View className="w-full gap-1 pb-3">
          {choices.map(({ slot, item }) => (
            <Button
              key={slotKey(slot)}
              variant="compact"
              label={
                item
                  ? name(item.name)
                  : t("resit.forAll", {
                      name: holderAt(profile, place)?.name ?? "",
                    })
              }
              onPress={() => choose(slot)}
            />
          ))}
        </View>
      )}
    </>
  );
}
