import { useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { List } from "@/components/List";
import { sortBy } from "@/domain/arrays";
import { useStackNavigation } from "@/lib/navigation";
import { useFocusedStoreState } from "@/store/use-store";

import { BookmarkCard } from "./BookmarkCard";
import { NoteSheet } from "./NoteSheet";

export function BookmarkList() {
  const navigation = useStackNavigation();
  const bookmarks = useFocusedStoreState((state) => state.bookmarks);
  const [editedQuestionId, setEditedQuestionId] = useState<string | null>(null);
  const editedBookmark = bookmarks.find(({ questionId }) => questionId === editedQuestionId);
  return (
    <>
      <List
        data={sortBy(bookmarks, ({ createdAt, questionId }) => createdAt + questionId).reverse()}
        initialNumToRender={4}
        keyExtractor={({ questionId }) => questionId}
        renderItem={({ item }) => (
          <BookmarkCard bookmark={item} onEditNote={() => setEditedQuestionId(item.questionId)} />
        )}
        ListEmptyComponent={
          <EmptyState
            title="Aucune question enregistrée"
            message="Touchez le marque-page d’une question pour la retrouver ici, avec votre note."
            action={{
              label: "S’entraîner",
              onPress: () => navigation.navigate("PracticeSetup", {}),
            }}
          />
        }
      />
      {editedBookmark && (
        <NoteSheet bookmark={editedBookmark} onClose={() => setEditedQuestionId(null)} />
      )}
    </>
  );
}
