import { registerRootComponent } from "expo";
import { useEffect, useState } from "react";
import { Button, Linking, ScrollView, StyleSheet } from "react-native";

import type { Services } from "@/lib/services";

import { App } from "../app/App";
import { BaselineButton } from "./BaselineButton";
import { SCENARIOS } from "./scenarios";
import { createStandInServices } from "./stand-ins/create-stand-in-services";

const standInServices = createStandInServices();

/** Opening the entry with `?skip-menu` launches the app on the stored data, as a restart would. */
function DevEntry() {
  const [services, setServices] = useState<Services | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  useEffect(() => {
    void Linking.getInitialURL().then((url) =>
      url?.includes("skip-menu") ? setServices(standInServices) : setIsMenuVisible(true),
    );
  }, []);

  async function openScenario(
    prepareScenario: (services: Services) => Promise<Services>,
  ): Promise<void> {
    const { storage } = standInServices;
    await storage.multiRemove(await storage.getAllKeys());
    setServices(await prepareScenario(standInServices));
  }

  if (services) return <App services={services} />;
  if (!isMenuVisible) return null;
  return (
    <ScrollView contentContainerStyle={styles.menu}>
      {Object.entries(SCENARIOS).map(([name, prepareScenario]) => (
        <Button key={name} title={name} onPress={() => openScenario(prepareScenario)} />
      ))}
      <BaselineButton />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ menu: { gap: 8, paddingHorizontal: 16, paddingVertical: 64 } });

registerRootComponent(DevEntry);
