import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Callout } from "@/components/Callout";
import { EmptyState } from "@/components/EmptyState";
import { Icon } from "@/components/Icon";
import { List } from "@/components/List";
import { RadioRow } from "@/components/ListRow";
import { searchDepartments } from "@/domain/department-search";
import { useStackNavigation } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { useActions, useStoreState } from "@/store/use-store";
import { getTint, layout, radius, sizes, spacing, useColors } from "@/theme";

const PARIS_ZONE_CODES = ["75", "92", "93", "94"];

function CodeTile({ code }: { code: string }) {
  const colors = useColors();
  return (
    <View
      style={[layout.centered, styles.codeTile, { backgroundColor: getTint(colors.subjects.DEP) }]}
    >
      <AppText variant="strongCaption">{code}</AppText>
    </View>
  );
}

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
            title={item.name}
            leading={<CodeTile code={item.code} />}
            trailing={isSelected && <Icon name="checkmark-circle" color={colors.brand.text} />}
            isSelected={isSelected}
            onPress={() => selectDepartment(item.code)}
          />
        );
      }}
      ListHeaderComponent={
        departments.some(({ code }) => PARIS_ZONE_CODES.includes(code)) ? (
          <Callout tone="brand" message="Pour la zone des taxis parisiens, choisissez 75 Paris." />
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

const styles = StyleSheet.create({
  codeTile: {
    minWidth: sizes.tile,
    minHeight: sizes.tile,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.badge,
  },
});
