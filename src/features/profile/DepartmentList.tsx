import { Callout } from "@/components/Callout";
import { EmptyState } from "@/components/EmptyState";
import { Icon } from "@/components/Icon";
import { List } from "@/components/List";
import { RadioRow } from "@/components/ListRow";
import { searchDepartments } from "@/domain/department-search";
import { formatDepartment } from "@/lib/labels";
import { useStackNavigation } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { useActions, useStoreState } from "@/store/use-store";
import { useColors } from "@/theme";

const PARIS_ZONE_CODES = ["75", "92", "93", "94"];

export function DepartmentList({ query }: { query: string }) {
  const colors = useColors();
  const navigation = useStackNavigation();
  const { setScope } = useActions();
  const profile = useStoreState((state) => state.profile);
  const departments = searchDepartments(useServices().questionBank.catalog.departments, query);

  function selectDepartment(departmentCode: string): void {
    // During onboarding, creating the profile replaces the whole stack with Home.
    if (profile) navigation.goBack();
    setScope({ track: "TAXI", departmentCode });
  }

  return (
    <List
      data={departments}
      keyExtractor={({ code }) => code}
      renderItem={({ item }) => {
        const isSelected = item.code === profile?.departmentCode;
        return (
          <RadioRow
            title={formatDepartment(item)}
            trailing={isSelected && <Icon name="checkmark-circle" color={colors.brand.text} />}
            isSelected={isSelected}
            onPress={() => selectDepartment(item.code)}
          />
        );
      }}
      ListHeaderComponent={
        departments.some(({ code }) => PARIS_ZONE_CODES.includes(code)) ? (
          <Callout tone="brand" message="Pour la zone des taxis parisiens, choisissez 75 Paris." />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          title="Aucun département trouvé"
          message="Essayez avec son numéro ou le début de son nom."
        />
      }
    />
  );
}
