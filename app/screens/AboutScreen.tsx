import { BackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { AboutSections } from "@/features/settings/AboutSections";

export function AboutScreen() {
  return (
    <Screen header={<BackHeader title="À propos" />}>
      <AboutSections />
    </Screen>
  );
}
