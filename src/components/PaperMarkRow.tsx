import { StyleSheet, View } from "react-native";

import type { ExamPaper } from "@/domain/content";
import { formatDecimal } from "@/domain/french-numbers";
import { MAX_MARK } from "@/domain/scoring";
import { layout, sizes, spacing, useColors, type ToneName } from "@/theme";

import { AdaptiveRow } from "./AdaptiveRow";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { ProgressBar } from "./ProgressBar";
import { SubjectIcon } from "./SubjectIcon";

interface PaperMarkRowProps {
  paper: ExamPaper;
  score20: number;
  fractionDigits: number;
  tone: ToneName;
  warning?: string;
}

/** A paper's mark, on a bar with a tick at the eliminatory mark. */
export function PaperMarkRow({ paper, score20, fractionDigits, tone, warning }: PaperMarkRowProps) {
  const colors = useColors();
  const mark = formatDecimal(score20, fractionDigits);
  const label = `${paper.name}, coefficient ${paper.coefficient}, ${mark} sur ${MAX_MARK}`;
  const footer = (
    <>
      <View>
        <ProgressBar ratio={score20 / MAX_MARK} color={colors[tone].base} />
        <View
          style={[
            styles.tick,
            {
              left: `${(100 * paper.eliminatoryMark) / MAX_MARK}%`,
              backgroundColor: colors.text,
            },
          ]}
        />
      </View>
      {warning !== undefined && (
        <View style={[layout.row, styles.warning]}>
          <Icon name="alert-circle" size={sizes.smallIcon} color={colors[tone].text} />
          <AppText variant="strongCaption" color={colors[tone].text} style={layout.fill}>
            {warning}
          </AppText>
        </View>
      )}
    </>
  );
  return (
    <View accessible role="group" aria-label={warning ? `${label}. ${warning}` : label}>
      <AdaptiveRow
        leading={<SubjectIcon subjectId={paper.subjectId} />}
        trailing={
          <AppText variant="heading" color={warning && colors[tone].text}>
            {mark}
          </AppText>
        }
        footer={footer}
      >
        <AppText variant="strongCaption">
          {paper.name}
          <AppText variant="caption">{` ×${paper.coefficient}`}</AppText>
        </AppText>
      </AdaptiveRow>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: spacing.xs },
  tick: { position: "absolute", top: -sizes.border, bottom: -sizes.border, width: sizes.border },
  warning: { gap: spacing.xs },
});
