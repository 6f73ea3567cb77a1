import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { useAppStateChange } from "@/hooks/use-app-state-change";
import { useActions, useStoreState } from "@/store/use-store";
import { centeredColumn, spacing } from "@/theme";

/** Shows storage faults above the current screen, without covering or resetting it. */
export function StorageNotice({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const { flushWrites, dismissUnreadableDataNotice } = useActions();
  const hasUnsavedChanges = useStoreState((state) => state.hasUnsavedChanges);
  const hasUnreadableData = useStoreState((state) => state.hasUnreadableData);
  const isVisible = hasUnsavedChanges || hasUnreadableData;
  // The candidate frees space in another app, so coming back is the time to retry.
  useAppStateChange(flushWrites);

  return (
    <>
      {isVisible && (
        <View style={[styles.notice, { marginTop: insets.top }]}>
          {hasUnsavedChanges ? (
            <Callout
              tone="incorrect"
              message="Vos derniers changements ne sont pas enregistrés. Libérez de l’espace, puis réessayez."
              isAnnounced
            >
              <Button label="Réessayer" isSmall isOutlined onPress={flushWrites} />
            </Callout>
          ) : (
            <Callout
              tone="warning"
              message="Une partie de vos données n’a pas pu être lue. Rien n’a été effacé, et vous pouvez continuer."
              isAnnounced
            >
              <Button
                label="J’ai compris"
                isSmall
                isOutlined
                onPress={dismissUnreadableDataNotice}
              />
            </Callout>
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={isVisible ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({ notice: { ...centeredColumn, padding: spacing.sm } });
