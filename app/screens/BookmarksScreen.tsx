import { TabHeader } from "@/components/Header";
import { ScreenFrame } from "@/components/Screen";
import { BookmarkList } from "@/features/bookmarks/BookmarkList";

export function BookmarksScreen() {
  return (
    <ScreenFrame header={<TabHeader title="Favoris" />} hasTabBar>
      <BookmarkList />
    </ScreenFrame>
  );
}
