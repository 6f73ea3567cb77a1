import type { Lesson } from "@/domain/content";
import { joinList } from "@/domain/text";

import { describeNeighbours } from "./administrative-questions";
import { mergeSources, type DepartmentFacts, type Fact, type Site } from "./department-facts";
import { capitalizeText } from "./french-grammar";

function formatFact({ name, description }: Fact): string {
  return `- **${capitalizeText(name)}**. ${description}`;
}

function formatRoad(road: DepartmentFacts["roads"][number]): string {
  const towns = road.linkedTowns ?? [];
  if (towns.every((town) => road.description.includes(town))) return formatFact(road);
  return `${formatFact(road)} C’est l’axe entre ${joinList(towns)}.`;
}

function formatSite(site: Site): string {
  const { name, commune, district, description } = site;
  if (!district && name.includes(commune.replace(/^Les? /, ""))) return formatFact(site);
  const location = district ? `${commune} ${district}` : commune;
  return `- **${capitalizeText(name)}** (${location}). ${description}`;
}

function formatAdministration({ prefecture, subPrefectures }: DepartmentFacts): string[] {
  const prefectureLine = `- **Préfecture** : ${prefecture.name}. ${prefecture.description}`;
  if (subPrefectures.length === 0) return [prefectureLine];
  const label = subPrefectures.length > 1 ? "Sous-préfectures" : "Sous-préfecture";
  return [prefectureLine, `- **${label}** : ${joinList(subPrefectures)}.`];
}

function listSources(facts: DepartmentFacts): Lesson["sources"] {
  const { overview, prefecture, towns, sites, roads, streets, rivers, fares, neighbours } = facts;
  return mergeSources([overview, prefecture, ...towns, ...sites, ...roads, ...streets, ...rivers, ...fares, ...neighbours]);
}

export function buildDepartmentLesson(facts: DepartmentFacts): Lesson {
  const formatSites = (...categories: Site["category"][]): string[] =>
    facts.sites.filter(({ category }) => categories.includes(category)).map(formatSite);
  const linesByHeading = {
    "Préfecture et sous-préfectures": formatAdministration(facts),
    "Villes principales": facts.towns.map(formatFact),
    "Grands axes": facts.roads.map(formatRoad),
    "Quartiers, rues et ponts": facts.streets.map(formatFact),
    Gares: formatSites("STATION"),
    "Aéroports et ports": formatSites("AIRPORT", "PORT"),
    "Hôpitaux et cliniques": formatSites("HOSPITAL"),
    "Bâtiments publics": formatSites("PUBLIC_BUILDING"),
    "Sites à connaître": formatSites("LANDMARK"),
    "Salles, stades et événements": formatSites("VENUE", "EVENT"),
    "Cours d’eau": facts.rivers.map(formatFact),
    "Tarifs officiels": facts.fares.map(formatFact),
    "Départements voisins": facts.neighbours.length > 0 ? [describeNeighbours(facts)] : [],
  };
  const sections = Object.entries(linesByHeading)
    .filter(([, lines]) => lines.length > 0)
    .map(([heading, lines]) => `## ${heading}\n\n${lines.join("\n")}`);
  return {
    topicId: `dep-${facts.departmentCode}`,
    bodyMd: [facts.overview.description, ...sections].join("\n\n"),
    sources: listSources(facts),
  };
}
