import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef } from "react";
import { Keyboard, ScrollView, type ScrollViewProps, TextInput } from "react-native";

import { spacing } from "@/theme";

type FormScrollViewProps = ScrollViewProps & { readonly ref?: Ref<ScrollView | null> };

/** Scrolls its focused field into view when the keyboard opens, which only Android does itself. */
export function FormScrollView({ ref, ...scrollProps }: FormScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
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

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
      {...scrollProps}
    />
  );
}
