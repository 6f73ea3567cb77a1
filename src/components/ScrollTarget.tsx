import { use, useEffect, useRef, type PropsWithChildren } from "react";
import { View } from "react-native";

import { ScrollAreaContext, type ViewInstance } from "./ScrollArea";

/** Scrolls its children into view when it mounts. */
export function ScrollTarget({ children }: PropsWithChildren) {
  const { revealView } = use(ScrollAreaContext);
  const viewRef = useRef<ViewInstance>(null);
  useEffect(() => {
    revealView(viewRef.current);
    return () => revealView(null);
  }, [revealView]);
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
