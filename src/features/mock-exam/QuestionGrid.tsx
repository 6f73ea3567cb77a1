import { memo } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { getDraft, isDraftBlank } from "@/domain/answers";

import { layout, radius, raisedBorder, sizes, spacing, useColors, type Palette } from "@/theme";

import { useDeferredPaperStep } from "./paper-step";

const COLUMN_COUNT = 7;

interface CellProps {
  index: number;
  isCurrent: boolean;
  isAnswered: boolean;
  isFlagged: boolean;
  onSelect(index: number): void;
}

function getCellColors(colors: Palette, { isCurrent, isAnswered, isFlagged }: CellProps) {
  const { base, baseBorder, onBase, tint, tintBorder, text } =
    colors[isFlagged ? "accent" : "brand"];
  if (isCurrent) return { backgroundColor: base, borderColor: baseBorder, color: onBase };
  if (isAnswered || isFlagged)
    return { backgroundColor: tint, borderColor: tintBorder, color: text };
  return { backgroundColor: colors.card, borderColor: colors.outline, color: colors.secondaryText };
}

const Cell = memo(function Cell(props: CellProps) {
  const { index, isCurrent, isAnswered, isFlagged, onSelect } = props;
  const { color, ...boxColors } = getCellColors(useColors(), props);
  const states = [
    isAnswered ? "répondue" : "sans réponse",
    isFlagged && "à revoir",
    isCurrent && "affichée",
  ];
  return (
    <Pressable
      role="button"
      aria-label={`Question ${index + 1}, ${states.filter(Boolean).join(", ")}`}
      onPress={() => onSelect(index)}
      style={({ pressed }) => [styles.cell, pressed && layout.pressedDown]}
    >
      <View style={[layout.centered, styles.box, boxColors]}>
        <AppText variant="strongCaption" color={color} maxFontSizeMultiplier={1.5}>
          {index + 1}
        </AppText>
        {isAnswered && <View style={[styles.answerMark, { backgroundColor: color }]} />}
        {isFlagged && (
          <View style={styles.flag}>
            <Icon name="flag" size={spacing.md} color={color} />
          </View>
        )}
      </View>
    </Pressable>
  );
});

export function QuestionGrid() {
  const { exam, run, index: currentIndex, selectQuestion } = useDeferredPaperStep();
  return (
    <View style={styles.grid}>
      {run.questionIds.map((questionId, index) => (
        <Cell
          key={questionId}
          index={index}
          isCurrent={index === currentIndex}
          isAnswered={!isDraftBlank(getDraft(exam, questionId))}
          isFlagged={exam.flaggedQuestionIds.includes(questionId)}
          onSelect={selectQuestion}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -sizes.border },
  cell: {
    width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`,
    minWidth: sizes.touchTarget,
    padding: sizes.border,
  },
  box: { ...raisedBorder, minHeight: sizes.tile, borderRadius: radius.badge },
  answerMark: {
    position: "absolute",
    bottom: spacing.xs,
    width: spacing.md,
    height: sizes.border,
    borderRadius: radius.pill,
  },
  flag: { position: "absolute", top: 0, right: sizes.border },
});
