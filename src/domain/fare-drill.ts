import type { Question } from "./content";
import { formatEuros, formatHours } from "./french-numbers";
import type { FareField } from "./local-fares";
import { shuffleItems, type RandomSource } from "./random";
import { AMOUNT_FIELDS, TIME_FIELDS, type LocalFares } from "./records";

const MINUTES_PER_DAY = 24 * 60;
const RATE_LETTERS = ["A", "B", "C", "D"] as const;

const RECALL_FIELD_LABELS: Record<FareField, string> = {
  pickupCharge: "le prix de la prise en charge",
  rateA: "le prix du kilomètre au tarif A",
  rateB: "le prix du kilomètre au tarif B",
  rateC: "le prix du kilomètre au tarif C",
  rateD: "le prix du kilomètre au tarif D",
  hourlyRate: "le prix de l’heure d’attente",
  nightStart: "l’horaire de début du tarif de nuit",
  nightEnd: "l’horaire de fin du tarif de nuit",
};

interface DrillItem {
  stem: string;
  answer: string;
  distractors: string[];
  explanationMd: string;
}

function createQuestion(
  { stem, answer, distractors, explanationMd }: DrillItem,
  index: number,
): Question {
  const optionTexts = [...new Set([answer, ...distractors])].slice(0, 4);
  return {
    id: `local-fares-${index}`,
    topicId: "local-fares",
    subjectId: "DEP",
    tracks: ["TAXI"],
    departmentCode: null,
    type: "MCQ",
    passageId: null,
    imageId: null,
    stem,
    options: optionTexts.map((text) => ({ id: text, text })),
    correctOptionIds: [answer],
    modelAnswer: null,
    keyPoints: [],
    hint: null,
    explanationMd,
    points: 1,
    sources: [],
  };
}

function createRecallItem(
  field: FareField,
  formatAtOffset: (offset: number) => string,
  random: RandomSource,
): DrillItem {
  const answer = formatAtOffset(0);
  return {
    stem: `Dans votre département, quel est ${RECALL_FIELD_LABELS[field]} ?`,
    answer,
    distractors: shuffleItems([-3, -2, -1, 1, 2, 3], random).map(formatAtOffset),
    explanationMd: `D’après les chiffres que vous avez saisis, ${RECALL_FIELD_LABELS[field]} est **${answer}**.`,
  };
}

function listRecallItems({ amounts, times }: LocalFares, random: RandomSource): DrillItem[] {
  const amountItems = AMOUNT_FIELDS.flatMap((field) => {
    const cents = amounts[field];
    if (cents === undefined) return [];
    // A step of whole tens keeps the last digit, so that a round figure does not stand out.
    const stepCents = cents < 50 ? 5 : Math.ceil(cents / 150) * 10;
    return createRecallItem(field, (offset) => formatEuros(cents + offset * stepCents), random);
  });
  const timeItems = TIME_FIELDS.flatMap((field) => {
    const minutes = times[field];
    if (minutes === undefined) return [];
    return createRecallItem(
      field,
      (offset) => formatHours((minutes + offset * 60 + MINUTES_PER_DAY) % MINUTES_PER_DAY),
      random,
    );
  });
  return [...amountItems, ...timeItems];
}

function listJourneyItems({ amounts }: LocalFares, random: RandomSource): DrillItem[] {
  const pickupCents = amounts.pickupCharge ?? 0;
  return RATE_LETTERS.flatMap((letter) => {
    const rateCents = amounts[`rate${letter}`];
    if (rateCents === undefined) return [];
    const distanceKm = 10 + Math.floor(random() * 25);
    const distanceCents = distanceKm * rateCents;
    const totalCents = distanceCents + pickupCents;
    const distanceStep = `Distance : ${distanceKm} × ${formatEuros(rateCents)} = **${formatEuros(distanceCents)}**.`;
    const pickupStep = `Avec la prise en charge de ${formatEuros(pickupCents)}, le total est de **${formatEuros(totalCents)}**.`;
    const nearbyTotals = shuffleItems([-3, -1, 1, 2, 3], random).map(
      (offset) => totalCents + offset * rateCents,
    );
    return {
      stem: `Combien coûtent ${distanceKm} km au tarif ${letter}, ${pickupCents > 0 ? "prise en charge comprise" : "hors prise en charge"}, sans attente ni supplément ?`,
      answer: formatEuros(totalCents),
      distractors: [distanceCents, ...nearbyTotals].map(formatEuros),
      explanationMd: pickupCents > 0 ? `${distanceStep} ${pickupStep}` : distanceStep,
    };
  });
}

function listWaitingItems(
  { amounts: { hourlyRate } }: LocalFares,
  random: RandomSource,
): DrillItem[] {
  if (hourlyRate === undefined) return [];
  const [minutes = 30, ...otherDurations] = shuffleItems([6, 10, 15, 20, 30, 45], random);
  const formatPrice = (duration: number): string =>
    formatEuros(Math.round((hourlyRate * duration) / 60));
  return [
    {
      stem: `Combien coûtent ${minutes} minutes d’attente, au centime le plus proche ?`,
      answer: formatPrice(minutes),
      distractors: otherDurations.map(formatPrice),
      explanationMd: `Une heure compte 60 minutes : ${formatEuros(hourlyRate)} × ${minutes} ÷ 60 = **${formatPrice(minutes)}**.`,
    },
  ];
}

/** These questions come from typed figures: they must never reach mock exams or statistics. */
export function buildFareDrill(fares: LocalFares, random: RandomSource): Question[] {
  const items = [
    ...shuffleItems(listRecallItems(fares, random), random),
    ...listJourneyItems(fares, random),
    ...listWaitingItems(fares, random),
  ];
  return items.map(createQuestion);
}
