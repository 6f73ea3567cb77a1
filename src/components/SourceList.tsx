import { groupBy } from "@/domain/arrays";
import type { SourceDocument, SourceReference } from "@/domain/content";
import { joinList } from "@/domain/text";
import { formatMonth } from "@/lib/format";
import { useServices } from "@/lib/services";

import { AppText } from "./AppText";

function formatSource(
  { kind, title, date }: SourceDocument,
  references: SourceReference[],
): string {
  const locators = references.flatMap(({ locator }) => locator ?? []);
  if (kind === "DATA" || locators.length === 0) return `${title} (${formatMonth(date)})`;
  const noun = (kind === "LAW" ? "article" : "fiche") + (locators.length > 1 ? "s" : "");
  return `${title}, ${noun} ${joinList(locators)} (${formatMonth(date)})`;
}

export function SourceList({ sources }: { sources: SourceReference[] }) {
  const { questionBank } = useServices();
  if (sources.length === 0) return null;
  const lines = [...groupBy(sources, ({ documentId }) => documentId)].map(
    ([documentId, references]) =>
      formatSource(questionBank.getSourceDocument(documentId), references),
  );
  return (
    <AppText variant="footnote">{`${lines.length > 1 ? "Sources" : "Source"} : ${lines.join(" ; ")}`}</AppText>
  );
}
