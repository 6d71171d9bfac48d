import type { ReactNode } from "react";
import { View } from "react-native";
import { FormScroll } from "./form-scroll";
import { Pinned, useIsRoomShort } from "./room";

interface FormLayoutProps {
  header: ReactNode;
  /** What stands for the header while room is short. */
  pinnedLine?: string;
  toasts: ReactNode;
  /** A few lines over the buttons. */
  notes?: ReactNode;
  buttons: ReactNode;
  isSheet?: boolean;
  /** For a sheet that must be read to its end. A screen always shows when there is more below. */
  showsMore?: boolean;
  children: ReactNode;
}

/** While room is short only the buttons and `pinnedLine` stay put. The header and the notes then scroll with the form. */
export function FormLayout({
  header,
  pinnedLine,
  toasts,
  notes,
  buttons,
  isSheet = false,
  showsMore = false,
  children,
}: FormLayoutProps) {
  const isShort = useIsRoomShort();
  return (
    <>
      {!isShort && header}
      <FormScroll
        header={isShort && header}
        pinnedLine={isShort ? pinnedLine : undefined}
        showsMore={!isSheet || showsMore}
      >
        {children}
        {isShort && notes}
      </FormScroll>
      <View className="mt-auto">{toasts}</View>
      {buttons && (
        <Pinned>
          <View
            className={`gap-2 px-4 ${isShort ? "py-0.5" : "py-2"} ${isSheet || isShort ? "border-t border-line" : ""}`}
          >
            {!isShort && notes}
            <View className="flex-row flex-wrap gap-2">{buttons}</View>
          </View>
        </Pinned>
      )}
    </>
  );
}
