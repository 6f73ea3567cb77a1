import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { Card } from "@/components/Card";
import { BackHeader } from "@/components/Header";
import { IconTile } from "@/components/IconTile";
import { RowContent } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { ScrollTarget } from "@/components/ScrollTarget";
import { RestoreDialog } from "@/features/backup/RestoreDialog";
import { useBackup } from "@/features/backup/use-backup";
import { useStoreState } from "@/store/use-store";
import { layout } from "@/theme";

export function BackupScreen() {
  const hasProfile = useStoreState(({ profile }) => profile !== null);
  const { isBusy, outcome, pendingBackup, exportFile, pickFile, confirmRestore, cancelRestore } =
    useBackup();
  return (
    <Screen header={<BackHeader title="Sauvegarde" />}>
      {hasProfile && (
        <Card style={layout.column}>
          <RowContent
            title="Garder ma progression"
            subtitle="Un seul fichier contient vos réponses, vos examens, vos favoris et vos tarifs. Rangez-le ou envoyez-le à votre nouveau téléphone."
            leading={<IconTile icon="share" />}
          />
          <Button label="Exporter" isDisabled={isBusy} onPress={exportFile} />
        </Card>
      )}
      <Card style={layout.column}>
        <RowContent
          title="Retrouver ma progression"
          subtitle="Choisissez un fichier exporté par Casquette. Vous verrez son contenu avant de confirmer."
          leading={<IconTile icon="download" />}
        />
        <Button
          label="Choisir un fichier"
          isOutlined={hasProfile}
          isDisabled={isBusy}
          onPress={pickFile}
        />
      </Card>
      {isBusy && (
        <Callout tone="brand" message="Un instant, gardez l’application ouverte…" isAnnounced />
      )}
      {outcome && (
        <ScrollTarget>
          <Callout {...outcome} isAnnounced />
        </ScrollTarget>
      )}
      {pendingBackup && (
        <RestoreDialog
          backup={pendingBackup}
          isBusy={isBusy}
          onConfirm={confirmRestore}
          onCancel={cancelRestore}
        />
      )}
    </Screen>
  );
}
