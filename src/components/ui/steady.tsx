import {
  createContext,
  memo,
  use,
  type ComponentType,
  type ReactNode,
} from "react";

/** Sends a frame's children round it by context, so that it is redrawn only for its other props. */
export function steady<Props extends { children?: ReactNode }>(
  Frame: ComponentType<Props>,
) {
  const ChildrenContext = createContext<ReactNode>(null);
  const Children = () => use(ChildrenContext);
  const inside = { children: <Children /> };
  const HeldFrame: ComponentType<Props> = memo(function Held(props: Props) {
    // Through JSX, which is where NativeWind reads a `className`.
    return <Frame {...props} />;
  });
  return function Steady(props: Props) {
    return (
      <ChildrenContext value={props.children}>
        <HeldFrame {...props} {...inside} />
      </ChildrenContext>
    );
  };
}
