import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { HeaderBar } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { useIsTextLarge } from "@/hooks/use-screen-size";
import { useStackNavigation } from "@/lib/navigation";
import { layout, spacing } from "@/theme";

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
  const navigation = useStackNavigation();
  return (
    <HeaderBar>
      <IconButton icon="close" label="Quitter" onPress={navigation.goBack} />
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
    </HeaderBar>
  );
});

const styles = StyleSheet.create({ timer: { marginRight: spacing.md } });
