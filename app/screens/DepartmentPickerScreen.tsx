import { useState } from "react";

import { BackHeader } from "@/components/Header";
import { ScreenFrame } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { DepartmentList } from "@/features/profile/DepartmentList";

export function DepartmentPickerScreen() {
  const [query, setQuery] = useState("");
  const header = (
    <>
      <BackHeader title="Votre département" />
      <SearchField label="Numéro ou nom" value={query} onChangeText={setQuery} />
    </>
  );
  return (
    <ScreenFrame header={header}>
      <DepartmentList query={query} />
    </ScreenFrame>
  );
}
