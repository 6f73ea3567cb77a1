import { TabHeader } from "@/components/Header";
import { ScreenFrame } from "@/components/Screen";
import { ProgressOverview } from "@/features/progress/ProgressOverview";

export function ProgressScreen() {
  return (
    <ScreenFrame header={<TabHeader title="Progression" />} hasTabBar>
      <ProgressOverview />
    </ScreenFrame>
  );
}
