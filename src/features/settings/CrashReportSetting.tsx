import { StyleSheet, Switch } from "react-native";

import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { RowContent } from "@/components/ListRow";
import { useActions, useProfile } from "@/store/use-store";
import { spacing, useColors } from "@/theme";

const LABEL = "Rapports d’incident";

export function CrashReportSetting() {
  const colors = useColors();
  const { crashReportsConsent } = useProfile();
  const { setCrashReportsConsent } = useActions();
  return (
    <Card style={styles.card}>
      <RowContent
        title={LABEL}
        subtitle="Ils restent sur ce téléphone, sans vos réponses ni vos notes personnelles."
        leading={<IconTile icon="construct" />}
        trailing={
          <Switch
            aria-label={LABEL}
            style={styles.toggle}
            value={crashReportsConsent}
            trackColor={{ true: colors.brand.base, false: colors.secondaryText }}
            thumbColor={colors.brand.onBase}
            onValueChange={setCrashReportsConsent}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  toggle: { alignSelf: "center" },
});
