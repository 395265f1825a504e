import { type ReactNode, useContext, useRef } from "react";
import type { Text as NativeText } from "react-native";

import { RevealViewContext } from "./FormScrollView";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/** An error message that is announced, and scrolled into view when it appears. */
export function ErrorText({ children }: { readonly children: string }): ReactNode {
  const textRef = useRef<NativeText>(null);
  const revealView = useContext(RevealViewContext);
  useAnnouncement(children);
  return (
    <Text
      ref={textRef}
      variant="secondary"
      color="error"
      role="alert"
      onLayout={() => revealView(textRef.current)}
    >
      {children}
    </Text>
  );
}
