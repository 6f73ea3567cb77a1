import type { DepartmentFacts, Site } from "./department-facts";
import { addGenitive, addPreposition, capitalizeText, isPlural } from "./french-grammar";
import { computeDisplacement, formatDirection, formatDistance } from "./geometry";
import type { QuestionDefinition } from "./question-builders";

const MIN_DISTANCE_KM = 6;
const MAX_DEVIATION_DEGREES = 15;
const MAX_DIRECTION_QUESTION_COUNT = 3;

const SITUATIONS: Record<Site["category"], string> = {
  STATION: "Un client prend son train",
  AIRPORT: "Un client vous attend",
  PORT: "Un client embarque",
  HOSPITAL: "Vous conduisez un patient",
  PUBLIC_BUILDING: "Un client a rendez-vous",
  LANDMARK: "Des clients veulent aller",
  VENUE: "Vous emmenez des clients",
  EVENT: "Des clients se rendent",
};

function getSiteHint(site: Site, [origin]: DepartmentFacts["towns"]): string | null {
  if (!origin?.position || !site.position || site.commune === origin.name) return null;
  const { bearing, distanceKm } = computeDisplacement(origin.position, site.position);
  if (distanceKm < MIN_DISTANCE_KM) return null;
  return `Depuis ${origin.name}, cette commune est ${formatDirection(bearing)}, ${formatDistance(distanceKm)}.`;
}

function describeSiteLocation({ name, category, commune, district }: Site): string {
  const verb = (category === "EVENT" ? "se déroule" : "se trouve") + (isPlural(name) ? "nt" : "");
  const location = district ? `dans le ${district} arrondissement` : addPreposition(commune);
  return `${capitalizeText(name)} ${verb} **${location}**.`;
}

export function defineSiteQuestions(facts: DepartmentFacts): QuestionDefinition[] {
  return facts.sites
    .filter((site) => site.distractors.length > 0)
    .map((site) => {
      const area = site.district ? `quel arrondissement de ${site.commune}` : "quelle commune";
      return {
        type: "MCQ",
        key: `site:${site.name}`,
        stem: `${SITUATIONS[site.category]} ${addPreposition(site.name)}. Dans ${area} allez-vous ?`,
        answers: [site.district ?? site.commune],
        distractors: site.distractors,
        hint: getSiteHint(site, facts.towns),
        explanationMd: `${describeSiteLocation(site)} ${site.description}`,
        sources: site.sources,
      };
    });
}

export function defineDirectionQuestions(facts: DepartmentFacts): QuestionDefinition[] {
  const [origin, ...towns] = facts.towns;
  const definitions = towns.flatMap((town): QuestionDefinition[] => {
    if (!origin?.position || !town.position) return [];
    const { bearing, deviation, distanceKm } = computeDisplacement(origin.position, town.position);
    if (distanceKm < MIN_DISTANCE_KM || deviation > MAX_DEVIATION_DEGREES) return [];
    const direction = formatDirection(bearing);
    return [
      {
        type: "MCQ",
        key: `direction:${town.name}`,
        stem: `Où se situe la commune ${addGenitive(town.name)} par rapport ${addPreposition(origin.name)} ?`,
        answers: [direction],
        distractors: [90, 180, 270].map((angle) => formatDirection(bearing + angle)),
        hint: null,
        explanationMd: `Depuis ${origin.name}, on trouve ${town.name} **${direction}**, ${formatDistance(distanceKm)}. ${town.description}`,
        sources: town.sources,
      },
    ];
  });
  return definitions.slice(0, MAX_DIRECTION_QUESTION_COUNT);
}

export function defineRoadQuestions(facts: DepartmentFacts): QuestionDefinition[] {
  return facts.roads.flatMap((road): QuestionDefinition[] => {
    if (!road.linkedTowns || road.distractors.length === 0) return [];
    const towns = road.linkedTowns.join(" et ");
    return [
      {
        type: "MCQ",
        key: `road:${towns}`,
        stem: `Quel axe principal relie ${towns} ?`,
        answers: [road.name],
        distractors: road.distractors,
        hint: null,
        explanationMd: `Entre ${towns}, on suit **${road.name}**. ${road.description}`,
        sources: road.sources,
      },
    ];
  });
}
