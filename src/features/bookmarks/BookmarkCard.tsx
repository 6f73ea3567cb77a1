import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ButtonRow } from "@/components/ButtonRow";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import type { Bookmark } from "@/domain/records";
import { SubjectLabel } from "@/features/question/SubjectLabel";
import { useStackNavigation } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { layout, radius, spacing, useColors } from "@/theme";

import { BookmarkButton } from "./BookmarkButton";

export function BookmarkCard({
  bookmark: { questionId, note },
  onEditNote,
}: {
  bookmark: Bookmark;
  onEditNote(): void;
}) {
  const colors = useColors();
  const navigation = useStackNavigation();
  const question = useServices().questionBank.findQuestion(questionId);
  return (
    <Card style={styles.card}>
      <View style={layout.tightRow}>
        <View style={layout.fill}>{question && <SubjectLabel question={question} />}</View>
        <BookmarkButton questionId={questionId} />
      </View>
      <AppText variant="strong">
        {question?.stem ?? "Cette question a été retirée lors d’une mise à jour."}
      </AppText>
      {note !== "" && (
        <AppText style={[styles.note, { backgroundColor: colors.accent.tint }]}>{note}</AppText>
      )}
      <ButtonRow>
        {question && (
          <Chip
            icon="eye"
            label="Réponse"
            onPress={() => navigation.navigate("QuestionDetail", { questionId })}
          />
        )}
        <Chip
          icon="pencil"
          label={note === "" ? "Ajouter une note" : "Modifier la note"}
          onPress={onEditNote}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  note: { padding: spacing.md, borderRadius: radius.badge, overflow: "hidden" },
});
