import { FareDrill } from "@/features/local-fares/FareDrill";
import { useLocalFares } from "@/features/local-fares/use-fare-form";
import type { ScreenProps } from "@/lib/navigation";

export function FareDrillScreen({ route }: ScreenProps<"FareDrill">) {
  const fares = useLocalFares(route.params.departmentCode);
  return <FareDrill fares={fares} />;
}
