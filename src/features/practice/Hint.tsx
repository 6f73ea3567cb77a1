import { useState } from "react";

import { Callout } from "@/components/Callout";
import { Chip } from "@/components/Chip";
import { ScrollTarget } from "@/components/ScrollTarget";

export function Hint({ hint }: { hint: string }) {
  const [isRevealed, setIsRevealed] = useState(false);
  if (!isRevealed)
    return <Chip icon="bulb" label="Indice" tone="accent" onPress={() => setIsRevealed(true)} />;
  return (
    <ScrollTarget>
      <Callout tone="accent" message={hint} isAnnounced />
    </ScrollTarget>
  );
}
