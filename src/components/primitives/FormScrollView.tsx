import {
  createContext,
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
} from "react";
import {
  type HostInstance,
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  TextInput,
} from "react-native";

import { spacing } from "@/theme";

type RevealView = (view: HostInstance | null) => void;

/** Scrolls the enclosing `FormScrollView`, if there is one, down until a view is visible. */
export const RevealViewContext = createContext<RevealView>(() => undefined);

interface FormScrollViewProps extends Pick<ScrollViewProps, "contentContainerStyle" | "children"> {
  readonly ref?: Ref<ScrollView | null>;
  /** Receives whether the content is taller than the viewport. */
  readonly onOverflowChange: (isOverflowing: boolean) => void;
}

/** Keeps the focused field and new error messages in view, also above the keyboard. */
export function FormScrollView({
  ref,
  onOverflowChange,
  ...scrollProps
}: FormScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const heightsRef = useRef({ viewport: Infinity, content: 0 });
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current, []);

  const revealView = useCallback<RevealView>((view) => {
    const viewport = scrollRef.current?.getNativeScrollRef();
    if (!view || !viewport?.contains(view)) return;
    const viewRect = view.getBoundingClientRect();
    const viewportRect = viewport.getBoundingClientRect();
    // A view that is taller than the viewport shows its top.
    const distance = Math.min(
      viewRect.bottom + spacing.sm - viewportRect.bottom,
      viewRect.top - viewportRect.top,
    );
    if (distance > 0) scrollRef.current?.scrollTo({ y: offsetRef.current + distance });
  }, []);

  // Only Android scrolls to the focused field when the keyboard shrinks the viewport.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      revealView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [revealView]);

  function recordHeight(part: "viewport" | "content", height: number): void {
    heightsRef.current[part] = Math.round(height);
    onOverflowChange(heightsRef.current.content > heightsRef.current.viewport);
  }

  return (
    <RevealViewContext value={revealView}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => recordHeight("viewport", nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => recordHeight("content", height)}
        {...scrollProps}
      />
    </RevealViewContext>
  );
}
