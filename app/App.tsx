import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { KeyboardAvoidingView, useColorScheme } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ServicesContext, type Services } from "@/lib/services";
import { createAppStore } from "@/store/create-app-store";
import { StoreContext } from "@/store/use-store";
import { DARK_PALETTE, layout, LIGHT_PALETTE, PaletteContext } from "@/theme";

import { AppContent } from "./AppContent";

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createAppStore(services));
  const palette = useColorScheme() === "dark" ? DARK_PALETTE : LIGHT_PALETTE;
  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <PaletteContext value={palette}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="auto" />
            {/* Edge-to-edge Android no longer resizes the window for the keyboard. */}
            <KeyboardAvoidingView
              behavior="padding"
              style={[layout.fill, { backgroundColor: palette.screen }]}
            >
              <AppContent />
            </KeyboardAvoidingView>
          </SafeAreaProvider>
        </PaletteContext>
      </StoreContext>
    </ServicesContext>
  );
}
