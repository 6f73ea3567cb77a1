import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { HeaderBar } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { useIsTextLarge } from "@/hooks/use-screen-size";
import { layout, spacing } from "@/theme";

import { LeaveExamDialog } from "./LeaveExamDialog";
import { TimerPill } from "./TimerPill";

interface ExamHeaderProps {
  title: string;
  paperIndex: number;
  paperCount: number;
  deadline: number | null;
}

export const ExamHeader = memo(function ExamHeader({
  title,
  paperIndex,
  paperCount,
  deadline,
}: ExamHeaderProps) {
  const hasRoomForTitle = !useIsTextLarge() || deadline === null;
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <HeaderBar>
      <IconButton icon="close" label="Quitter" onPress={() => setIsLeaving(true)} />
      <View style={layout.fill}>
        {hasRoomForTitle && (
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        )}
        {paperCount > 1 && (
          <AppText variant="caption">{`Matière ${paperIndex + 1} sur ${paperCount}`}</AppText>
        )}
      </View>
      {deadline !== null && (
        <View style={styles.timer}>
          <TimerPill deadline={deadline} />
        </View>
      )}
      {isLeaving && (
        <LeaveExamDialog isClockRunning={deadline !== null} onCancel={() => setIsLeaving(false)} />
      )}
    </HeaderBar>
  );
});

const styles = StyleSheet.create({ timer: { marginRight: spacing.md } });
