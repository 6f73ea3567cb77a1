import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { useActions } from "@/store/use-store";

export function LaunchFailure({ status }: { status: "UNAVAILABLE" | "NEWER_FORMAT" }) {
  const { launchApp } = useActions();
  return (
    <Screen>
      {status === "NEWER_FORMAT" ? (
        <EmptyState
          title="Mettez Casquette à jour"
          message="Vos données viennent d’une version plus récente de l’application. Elles sont intactes et s’ouvriront après la mise à jour."
        />
      ) : (
        <EmptyState
          pose="worried"
          title="Vos données ne s’ouvrent pas"
          message="Rien n’a été effacé. Réessayez, ou redémarrez votre téléphone."
          action={{ label: "Réessayer", onPress: launchApp }}
        />
      )}
    </Screen>
  );
}
