import type { ReactNode } from "react";
import { I18nManager, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText, Directed, Icon } from "@/components/ui";
import { useTranslator } from "@/hooks/use-translator";

const DELETE_DISTANCE = 80;
const START_DISTANCE = 10;
// A drag the other way is left to the system's "back" gesture.
const NEVER = 10_000;

interface SwipeToDeleteProps {
  onDelete: () => void;
  onDragChange: (isDragging: boolean) => void;
  children: ReactNode;
}

/** Deletes on a swipe from the end of the line towards its start, and only that way. */
export function SwipeToDelete({
  onDelete,
  onDragChange,
  children,
}: SwipeToDeleteProps) {
  const { t, isRtl } = useTranslator();
  const renderAction = () => (
    <Directed isRtl={isRtl} aria-hidden className="flex-1">
      <View className="flex-1 flex-row items-center justify-end gap-2 bg-fail-tint px-4">
        <Icon name="trash-outline" colour="fail" />
        <AppText variant="label" colour="fail">
          {t("action.delete")}
        </AppText>
      </View>
    </Directed>
  );
  // Swipeable's sides are physical only in the direction that the flags had at launch.
  return (
    <Directed isRtl={I18nManager.isRTL}>
      <Swipeable
        renderLeftActions={isRtl ? renderAction : undefined}
        renderRightActions={isRtl ? undefined : renderAction}
        dragOffsetFromLeftEdge={isRtl ? START_DISTANCE : NEVER}
        dragOffsetFromRightEdge={isRtl ? NEVER : START_DISTANCE}
        leftThreshold={DELETE_DISTANCE}
        rightThreshold={DELETE_DISTANCE}
        onSwipeableOpenStartDrag={() => onDragChange(true)}
        onSwipeableClose={() => onDragChange(false)}
        onSwipeableWillOpen={onDelete}
      >
        <Directed isRtl={isRtl}>{children}</Directed>
      </Swipeable>
    </Directed>
  );
}
