import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { useStackNavigation } from "@/lib/navigation";
import { useProfile } from "@/store/use-store";
import { useColors } from "@/theme";

export function LocalFaresLink() {
  const colors = useColors();
  const navigation = useStackNavigation();
  const { track, departmentCode } = useProfile();
  if (track !== "TAXI" || departmentCode === null) return null;
  return (
    <ListRow
      title="Mes tarifs locaux"
      subtitle="À saisir, puis à réviser"
      leading={<IconTile icon="pricetag" color={colors.subjects.DEP} />}
      onPress={() => navigation.navigate("LocalFares", { departmentCode })}
    />
  );
}
