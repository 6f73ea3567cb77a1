import { AppText } from "@/components/AppText";
import { Callout } from "@/components/Callout";
import { BackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { FareFields } from "@/features/local-fares/FareFields";
import { InvalidFaresGuard } from "@/features/local-fares/InvalidFaresGuard";
import { StartDrillButton } from "@/features/local-fares/StartDrillButton";
import { useFareForm } from "@/features/local-fares/use-fare-form";
import type { ScreenProps } from "@/lib/navigation";

export function LocalFaresScreen({ route }: ScreenProps<"LocalFares">) {
  const { departmentCode } = route.params;
  const form = useFareForm(departmentCode);
  return (
    <Screen
      header={<BackHeader title={`Mes tarifs locaux (${departmentCode})`} />}
      footer={<StartDrillButton form={form} departmentCode={departmentCode} />}
    >
      <Callout
        tone="brand"
        title="Où trouver ces chiffres ?"
        message="Cherchez « arrêté tarifs taxi » sur le site de votre préfecture : il change chaque année. Lisez-y aussi les suppléments et les autres règles locales."
      />
      <AppText variant="caption">Chaque champ est facultatif et s’enregistre tout seul.</AppText>
      <FareFields form={form} />
      <InvalidFaresGuard form={form} />
    </Screen>
  );
}
