import { memo } from "react";
import { StyleSheet, Text, View } from "react-native";
import Markdown, { AstRenderer, MarkdownIt } from "react-native-markdown-display";

import { fonts, layout, spacing } from "@/theme";

import { AppText } from "./AppText";

// The content uses paragraphs, emphasis and lists only. Any other markup stays as typed.
const parser = MarkdownIt("zero").enable(["emphasis", "list", "newline"]);

// Our own rules keep the text on AppText, with its colours and its font scale limit.
const renderer = new AstRenderer(
  {
    body: ({ key }, children) => (
      <View key={key} style={layout.tightColumn}>
        {children}
      </View>
    ),
    bullet_list: ({ key }, children) => (
      <View key={key} style={layout.tightColumn}>
        {children}
      </View>
    ),
    ordered_list: ({ key }, children) => (
      <View key={key} style={layout.tightColumn}>
        {children}
      </View>
    ),
    list_item: ({ key, index }, children, [list]) => (
      <View key={key} style={styles.listItem}>
        <AppText aria-hidden>{list?.type === "ordered_list" ? `${index + 1}.` : "•"}</AppText>
        <View style={layout.fill}>{children}</View>
      </View>
    ),
    paragraph: (_, children) => children,
    textgroup: ({ key }, children) => <AppText key={key}>{children}</AppText>,
    strong: ({ key }, children) => (
      <Text key={key} style={styles.strong}>
        {children}
      </Text>
    ),
    em: (_, children) => children,
    softbreak: () => "\n",
    text: ({ content }) => content,
  },
  {},
);

/** Renders bundled content only. A candidate's own text must never be passed to it. */
export const MarkdownText = memo(function MarkdownText({ markdown }: { markdown: string }) {
  return (
    <Markdown markdownit={parser} renderer={renderer}>
      {markdown}
    </Markdown>
  );
});

const styles = StyleSheet.create({
  listItem: { flexDirection: "row", gap: spacing.sm },
  strong: { fontFamily: fonts.extraBold },
});
