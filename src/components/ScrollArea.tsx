import { createContext, useMemo, useRef, type ComponentRef, type PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from "react-native";

import { centeredColumn, spacing } from "@/theme";

export type ViewInstance = ComponentRef<typeof View>;

interface ScrollControls {
  /** Scrolls down to `view`, now and whenever the keyboard resizes the area. Null clears the target. */
  revealView(view: ViewInstance | null): void;
  scrollToTop(): void;
}

export const ScrollAreaContext = createContext<ScrollControls>({
  revealView: () => undefined,
  scrollToTop: () => undefined,
});

export function ScrollArea({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<ViewInstance>(null);
  const targetRef = useRef<ViewInstance | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const controls = useMemo<ScrollControls>(
    () => ({
      revealView(view) {
        targetRef.current = view;
        if (!view || !contentRef.current) return;
        view.measureLayout(contentRef.current, (_left, top, _width, height) => {
          const viewport = viewportRef.current;
          const offset = Math.min(top - spacing.sm, top + height + spacing.lg - viewport.height);
          if (offset > viewport.offset) scrollViewRef.current?.scrollTo({ y: offset });
        });
      },
      scrollToTop() {
        if (viewportRef.current.offset > 0)
          scrollViewRef.current?.scrollTo({ y: 0, animated: false });
      },
    }),
    [],
  );

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportRef.current.height = nativeEvent.layout.height;
    controls.revealView(targetRef.current);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={scrollStyles.container}
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} style={scrollStyles.content}>
        <ScrollAreaContext value={controls}>{children}</ScrollAreaContext>
      </View>
    </ScrollView>
  );
}

export const scrollStyles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    ...centeredColumn,
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
});
