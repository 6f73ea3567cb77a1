import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { useStackNavigation } from "@/lib/navigation";
import { useColors } from "@/theme";

import type { FareForm } from "./use-fare-form";

export function StartDrillButton({
  form,
  departmentCode,
}: {
  form: FareForm;
  departmentCode: string;
}) {
  const colors = useColors();
  const navigation = useStackNavigation();

  function startDrill(): void {
    form.finishEditing();
    if (form.isValid) navigation.navigate("FareDrill", { departmentCode });
  }

  return (
    <>
      {Object.values(form.visibleErrors).some(Boolean) && (
        <AppText variant="caption" color={colors.incorrect.text} isCentered>
          Corrigez les champs signalés pour continuer.
        </AppText>
      )}
      <Button label="S’entraîner sur ces tarifs" isDisabled={form.isEmpty} onPress={startDrill} />
    </>
  );
}
