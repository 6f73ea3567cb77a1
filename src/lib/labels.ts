import type { Department, Track } from "@/domain/content";

export const TRACK_NAMES: Record<Track, string> = { VTC: "VTC", TAXI: "Taxi", VMDTR: "VMDTR" };

export const INDEPENDENCE_NOTICE =
  "Casquette est une application indépendante. Elle n’est affiliée à aucun organisme officiel ni à aucun centre de formation.";

export function formatDepartment({ code, name }: Department): string {
  return `${code} ${name}`;
}
