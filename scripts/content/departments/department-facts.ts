import { z } from "zod";

import { sourcesSchema, textSchema } from "../schemas";

const positionSchema = z.strictObject({ latitude: z.number(), longitude: z.number() });

const factSchema = z.strictObject({
  /** Common names start with their lower-case article: "le château de Voltaire". */
  name: textSchema,
  /** Whole sentences that are useful to a driver. They appear in the lesson and in explanations. */
  description: textSchema,
  sources: sourcesSchema.min(1),
});

/** Wrong options for the fact's generated question. An empty list generates no question. */
const distractorsSchema = z.array(textSchema).max(3);

const siteSchema = factSchema.extend({
  category: z.enum([
    "STATION",
    "AIRPORT",
    "PORT",
    "HOSPITAL",
    "PUBLIC_BUILDING",
    "LANDMARK",
    "VENUE",
    "EVENT",
  ]),
  commune: textSchema,
  /** Arrondissement of Paris, Lyon or Marseille ("7e"). When set, the question asks for it. */
  district: textSchema.nullable(),
  position: positionSchema.nullable(),
  distractors: distractorsSchema,
});

const townSchema = factSchema.extend({ position: positionSchema.nullable() });

const roadSchema = factSchema.extend({
  linkedTowns: z.tuple([textSchema, textSchema]).nullable(),
  distractors: distractorsSchema,
});

const neighbourSchema = z.strictObject({
  name: textSchema,
  direction: textSchema,
  /** Under 3 km: accepted in a short answer, but never required and never an option. */
  hasShortBorder: z.boolean(),
  sources: sourcesSchema.min(1),
});

export const departmentFactsSchema = z.strictObject({
  departmentCode: textSchema,
  /** "de l’Ain", "du Nord". */
  genitiveForm: textSchema,
  overview: factSchema.omit({ name: true }),
  prefecture: factSchema.extend({ distractors: distractorsSchema }),
  subPrefectures: z.array(textSchema),
  /** The prefecture comes first: it is the origin of directions and distances. */
  towns: z.array(townSchema),
  sites: z.array(siteSchema),
  roads: z.array(roadSchema),
  streets: z.array(factSchema),
  rivers: z.array(factSchema),
  fares: z.array(factSchema),
  neighbours: z.array(neighbourSchema),
  neighbourDistractors: distractorsSchema,
});

export type DepartmentFacts = z.infer<typeof departmentFactsSchema>;
export type Fact = z.infer<typeof factSchema>;
export type Site = z.infer<typeof siteSchema>;
export type Position = z.infer<typeof positionSchema>;

/** Returns one reference per source document. */
export function mergeSources(facts: Pick<Fact, "sources">[]): Fact["sources"] {
  const sources = facts.flatMap((fact) => fact.sources);
  return [...new Map(sources.map((source) => [source.documentId, source])).values()];
}
