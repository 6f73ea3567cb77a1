import type { MockExam } from "@/domain/records";
import { TRACK_NAMES } from "@/lib/labels";

export function getExamTitle({ format, track }: Pick<MockExam, "format" | "track">): string {
  if (format === "SINGLE") return "Matière seule";
  return `${format === "FULL" ? "Examen blanc" : "Passerelle"} ${TRACK_NAMES[track]}`;
}

export function getVerdictLabel({ format, passed }: Pick<MockExam, "format" | "passed">): string {
  if (passed === null) return "Abandonné";
  // One paper alone cannot make a candidate « Admis » or « Ajourné ».
  if (format === "SINGLE") return passed ? "Réussi" : "À revoir";
  return passed ? "Admis" : "Ajourné";
}
