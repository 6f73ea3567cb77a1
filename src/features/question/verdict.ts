import type { IconName } from "@/components/Icon";
import { findAnswer } from "@/domain/answers";
import type { Answer, Session } from "@/domain/records";
import type { ToneName } from "@/theme";

export interface Verdict {
  label: string;
  tone: ToneName;
  icon: IconName;
}

export const NO_VERDICT: Verdict = {
  label: "Explication",
  tone: "brand",
  icon: "information-circle",
};

export function getVerdict(answer: Pick<Answer, "score" | "skipped"> | undefined): Verdict {
  if (!answer) return { label: "Question passée", tone: "warning", icon: "remove-circle" };
  if (answer.skipped) return { label: "Sans réponse", tone: "warning", icon: "remove-circle" };
  if (answer.score === 1)
    return { label: "Bonne réponse", tone: "correct", icon: "checkmark-circle" };
  if (answer.score > 0) return { label: "Réponse partielle", tone: "warning", icon: "contrast" };
  return { label: "Mauvaise réponse", tone: "incorrect", icon: "close-circle" };
}

/** An abandoned mock exam keeps short answers that were typed but never assessed. */
export function getSessionVerdict(session: Session, questionId: string): Verdict {
  const answer = findAnswer(session, questionId);
  return !answer && session.kind === "MOCK"
    ? { ...NO_VERDICT, label: "Réponse non évaluée" }
    : getVerdict(answer);
}
