import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { AppText, Icon } from "@/components/ui";
import { usePalette } from "@/hooks/use-palette";
import { useTranslator } from "@/hooks/use-translator";

const DELETE_DISTANCE = 80;
const START_DISTANCE = 10;
// The system's Back gesture starts at either edge.
const EDGE = 40;
const RETURN = { duration: 150 };

interface SwipeToDeleteProps {
  onDelete: () => void;
  onDragChange: (isDragging: boolean) => void;
  children: ReactNode;
}

/** Deletes when the row is dragged towards the start of the line and let go. Speed counts for nothing. */
export function SwipeToDelete({
  onDelete,
  onDragChange,
  children,
}: SwipeToDeleteProps) {
  const { t, isRtl } = useTranslator();
  const { surface } = usePalette();
  const towardsStart = isRtl ? 1 : -1;
  const distance = useSharedValue(0);

  const pan = Gesture.Pan()
    .withTestId("swipe-to-delete")
    .hitSlop({ horizontal: -EDGE })
    .activeOffsetX(towardsStart * START_DISTANCE)
    .onStart(() => {
      scheduleOnRN(onDragChange, true);
    })
    .onUpdate(({ translationX }) => {
      distance.set(Math.max(0, towardsStart * translationX));
    })
    // This is also called when the system takes the touch away.
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && towardsStart * translationX >= DELETE_DISTANCE) {
        scheduleOnRN(onDelete);
      }
      distance.set(
        withTiming(0, RETURN, () => {
          scheduleOnRN(onDragChange, false);
        }),
      );
    });

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: towardsStart * distance.get() }],
  }));
  const actionStyle = useAnimatedStyle(() => ({
    opacity: distance.get() > 0 ? 1 : 0,
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden">
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, actionStyle]}
        >
          <View className="flex-1 flex-row items-center justify-end gap-2 bg-fail-tint px-4">
            <Icon name="trash-outline" colour="fail" />
            <AppText variant="label" colour="fail">
              {t("action.delete")}
            </AppText>
          </View>
        </Animated.View>
        <Animated.View style={[rowStyle, { backgroundColor: surface }]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
