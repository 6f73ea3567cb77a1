import { memo, useMemo } from "react";
import Markdown, { MarkdownIt } from "react-native-markdown-display";

import { fonts, spacing, textVariants, useColors } from "@/theme";

// The typographer would turn "(c)" into a copyright sign, and the app opens no link or image.
const parser = MarkdownIt({ typographer: false }).disable(["image", "link"]);

/** Renders bundled content only. A candidate's own text must never be passed to it. */
export const MarkdownText = memo(function MarkdownText({ markdown }: { markdown: string }) {
  const { text: color } = useColors();
  const style = useMemo(
    () => ({ ...RULE_STYLES, body: { ...textVariants.body, gap: spacing.sm, color } }),
    [color],
  );
  return (
    <Markdown markdownit={parser} mergeStyle={false} style={style}>
      {markdown}
    </Markdown>
  );
});

const RULE_STYLES = {
  strong: { fontFamily: fonts.extraBold },
  bullet_list: { gap: spacing.sm },
  ordered_list: { gap: spacing.sm },
  list_item: { flexDirection: "row" },
  bullet_list_icon: { marginRight: spacing.sm },
  ordered_list_icon: { marginRight: spacing.sm },
  bullet_list_content: { flex: 1 },
  ordered_list_content: { flex: 1 },
  paragraph: {},
} as const;
