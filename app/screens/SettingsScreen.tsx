import { AppText } from "@/components/AppText";
import { TabHeader } from "@/components/Header";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { LocalFaresLink } from "@/features/local-fares/LocalFaresLink";
import { CrashReportSetting } from "@/features/settings/CrashReportSetting";
import { ExamSettings } from "@/features/settings/ExamSettings";
import { ResetSetting } from "@/features/settings/ResetSetting";
import { INDEPENDENCE_NOTICE } from "@/lib/labels";
import { useStackNavigation } from "@/lib/navigation";
import { useServices } from "@/lib/services";

export function SettingsScreen() {
  const navigation = useStackNavigation();
  const { contentVersion } = useServices().questionBank.catalog;
  return (
    <Screen header={<TabHeader title="Réglages" />} hasTabBar>
      <AppText role="heading" variant="label">
        Mon examen
      </AppText>
      <ExamSettings />
      <LocalFaresLink />
      <AppText role="heading" variant="label">
        Mes données
      </AppText>
      <ListRow
        title="Sauvegarde"
        subtitle="Exporter ou restaurer"
        leading={<IconTile icon="archive" />}
        onPress={() => navigation.navigate("Backup")}
      />
      <CrashReportSetting />
      <ResetSetting />
      <AppText role="heading" variant="label">
        Casquette
      </AppText>
      <ListRow
        title="À propos"
        subtitle={`Contenu : version ${contentVersion}`}
        leading={<IconTile icon="information-circle" />}
        onPress={() => navigation.navigate("About")}
      />
      <AppText variant="footnote" isCentered>
        {INDEPENDENCE_NOTICE}
      </AppText>
    </Screen>
  );
}
