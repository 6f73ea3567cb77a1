import { useStackNavigation } from "@/lib/navigation";

import { Button } from "./Button";

export function HomeButton({ isOutlined }: { isOutlined: boolean }) {
  const navigation = useStackNavigation();
  return (
    <Button
      label="Accueil"
      isOutlined={isOutlined}
      flexGrow={1}
      onPress={() => navigation.popTo("Tabs", { screen: "Home" })}
    />
  );
}
