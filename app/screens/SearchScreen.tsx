import { useDeferredValue, useState } from "react";

import { BackHeader } from "@/components/Header";
import { ScreenFrame } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { SearchResults } from "@/features/search/SearchResults";

export function SearchScreen() {
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const header = (
    <>
      <BackHeader title="Recherche" />
      <SearchField label="Mot ou expression" autoFocus value={query} onChangeText={setQuery} />
    </>
  );
  return (
    <ScreenFrame header={header}>
      <SearchResults query={deferredQuery} />
    </ScreenFrame>
  );
}
