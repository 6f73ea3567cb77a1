import { usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";

import { Dialog } from "@/components/Dialog";
import { useStackNavigation } from "@/lib/navigation";

import type { FareForm } from "./use-fare-form";

/** Asks before leaving the screen with a figure that could not be saved. */
export function InvalidFaresGuard({ form }: { form: FareForm }) {
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(!form.isValid, ({ data }) => {
    form.finishEditing();
    setBlockedAction(data.action);
  });
  if (!blockedAction) return null;
  return (
    <Dialog
      title="Un chiffre est à corriger"
      message="Si vous quittez maintenant, ce chiffre ne sera pas enregistré. Les autres le sont déjà."
      actions={[
        { label: "Quitter", tone: "incorrect", onPress: () => navigation.dispatch(blockedAction) },
      ]}
      cancelLabel="Corriger"
      onCancel={() => setBlockedAction(null)}
    />
  );
}
