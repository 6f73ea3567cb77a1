import { memo } from "react";

import { AppText } from "@/components/AppText";
import { EmptyState } from "@/components/EmptyState";
import { List } from "@/components/List";
import { ListRow } from "@/components/ListRow";
import { SubjectIcon } from "@/components/SubjectIcon";
import type { Question, Topic } from "@/domain/content";
import { MIN_QUERY_LENGTH, searchEntries } from "@/domain/content-search";
import { TopicRow } from "@/features/lessons/TopicRow";
import { formatCount } from "@/lib/format";
import { useStackNavigation } from "@/lib/navigation";

import { useSearchIndex } from "./use-search-index";

/** A string is a section heading. */
type Row = string | Topic | Question;

function ResultRow({ row }: { row: Row }) {
  const navigation = useStackNavigation();
  if (typeof row === "string")
    return (
      <AppText role="heading" variant="heading">
        {row}
      </AppText>
    );
  if (!("stem" in row)) return <TopicRow topic={row} />;
  return (
    <ListRow
      title={row.stem}
      leading={<SubjectIcon subjectId={row.subjectId} />}
      onPress={() => navigation.navigate("QuestionDetail", { questionId: row.id })}
    />
  );
}

function NoResult({ query, isIndexing }: { query: string; isIndexing: boolean }) {
  if (query.trim().length < MIN_QUERY_LENGTH) {
    return (
      <EmptyState
        pose="happy"
        title="Que cherchez-vous ?"
        message="Un mot suffit : TVA, maraude, permis, amortissement…"
      />
    );
  }
  if (isIndexing) return <AppText variant="caption">Recherche en cours…</AppText>;
  return (
    <EmptyState
      title="Aucun résultat"
      message="Vérifiez l’orthographe, ou essayez avec moins de mots."
    />
  );
}

function buildSection(items: Row[], noun: string): Row[] {
  return items.length === 0 ? [] : [formatCount(items.length, noun), ...items];
}

export const SearchResults = memo(function SearchResults({ query }: { query: string }) {
  const index = useSearchIndex();
  const rows = [
    ...buildSection(searchEntries(index?.lessons ?? [], query), "fiche"),
    ...buildSection(searchEntries(index?.questions ?? [], query), "question"),
  ];
  return (
    <List
      data={rows}
      keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
      renderItem={({ item }) => <ResultRow row={item} />}
      ListEmptyComponent={<NoResult query={query} isIndexing={index === null} />}
    />
  );
});
