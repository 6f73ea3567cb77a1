import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { RowContent } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { OnboardingIntro } from "@/features/profile/OnboardingIntro";
import { INDEPENDENCE_NOTICE } from "@/lib/labels";
import type { ScreenProps } from "@/lib/navigation";

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
  return (
    <Screen
      footer={<Button label="Commencer" onPress={() => navigation.navigate("TrackChoice")} />}
    >
      <OnboardingIntro stepIndex={0} title="Casquette" subtitle="Examen Taxi, VTC et VMDTR" />
      <Callout tone="brand" message={INDEPENDENCE_NOTICE} />
      <Card>
        <RowContent title="Chaque réponse est expliquée" leading={<IconTile icon="bulb" />} />
        <RowContent
          title="Des examens blancs au barème officiel"
          leading={<IconTile icon="stopwatch" />}
        />
        <RowContent
          title="Sans compte et sans connexion"
          leading={<IconTile icon="cloud-offline" />}
        />
      </Card>
      <Button
        label="J’ai déjà une sauvegarde"
        isSmall
        isOutlined
        onPress={() => navigation.navigate("Backup")}
      />
    </Screen>
  );
}
