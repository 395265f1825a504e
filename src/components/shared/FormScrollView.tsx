import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef } from "react";
import { Keyboard, ScrollView, type ScrollViewProps, TextInput } from "react-native";

import { spacing } from "@/theme";

interface FormScrollViewProps extends Pick<ScrollViewProps, "contentContainerStyle" | "children"> {
  readonly ref?: Ref<ScrollView | null>;
  /** Receives whether the content is taller than the viewport. */
  readonly onOverflowChange: (isOverflowing: boolean) => void;
}

/** Scrolls its focused field into view when the keyboard opens, which only Android does itself. */
export function FormScrollView({
  ref,
  onOverflowChange,
  ...scrollProps
}: FormScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const heightsRef = useRef({ viewport: Infinity, content: 0 });
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current, []);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = scrollRef.current?.getNativeScrollRef();
      if (!input || !viewport?.contains(input)) return;
      const inputRect = input.getBoundingClientRect();
      const viewportRect = viewport.getBoundingClientRect();
      // A field that is taller than the viewport shows its first lines.
      const distance = Math.min(
        inputRect.bottom + spacing.sm - viewportRect.bottom,
        inputRect.top - viewportRect.top,
      );
      if (distance > 0) scrollRef.current?.scrollTo({ y: offsetRef.current + distance });
    });
    return () => subscription.remove();
  }, []);

  function recordHeight(part: "viewport" | "content", height: number): void {
    heightsRef.current[part] = Math.round(height);
    onOverflowChange(heightsRef.current.content > heightsRef.current.viewport);
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => recordHeight("viewport", nativeEvent.layout.height)}
      onContentSizeChange={(_, height) => recordHeight("content", height)}
      {...scrollProps}
    />
  );
}
