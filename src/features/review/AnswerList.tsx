import type { ReactNode } from "react";

import { Callout } from "@/components/Callout";
import { Icon } from "@/components/Icon";
import { List } from "@/components/List";
import { ListRow } from "@/components/ListRow";
import type { Question } from "@/domain/content";
import type { Session } from "@/domain/records";
import { getSessionVerdict } from "@/features/question/verdict";
import { useStackNavigation } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { sizes, useColors } from "@/theme";

interface AnswerListProps {
  session: Session;
  questionIds: string[];
  /** Shown above the list, and scrolls with it. */
  children: ReactNode;
}

export function AnswerList({ session, questionIds, children }: AnswerListProps) {
  const colors = useColors();
  const navigation = useStackNavigation();
  const { questionBank } = useServices();
  const questions = questionBank.findQuestions(questionIds);

  function renderRow(question: Question, initialIndex: number) {
    const { label, icon, tone } = getSessionVerdict(session, question.id);
    const isMixed = session.kind === "MOCK" || session.subjectId === null;
    const { name } = questionBank.getSubject(question.subjectId, question.tracks);
    return (
      <ListRow
        title={question.stem}
        subtitle={isMixed ? `${label} · ${name}` : label}
        leading={<Icon name={icon} size={sizes.largeIcon} color={colors[tone].text} />}
        onPress={() =>
          navigation.navigate("AnswerReview", {
            sessionId: session.id,
            questionIds: questions.map(({ id }) => id),
            initialIndex,
          })
        }
      />
    );
  }

  return (
    <List
      data={questions}
      initialNumToRender={6}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={<>{children}</>}
      ListFooterComponent={
        questions.length < questionIds.length ? (
          <Callout
            tone="brand"
            message="Certaines questions ont été retirées lors d’une mise à jour. Votre note ne change pas."
          />
        ) : null
      }
    />
  );
}
