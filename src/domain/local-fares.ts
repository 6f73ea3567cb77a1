import { formatDecimal, formatEuros, formatHours } from "./french-numbers";
import { AMOUNT_FIELDS, TIME_FIELDS, type LocalFares } from "./records";

type AmountField = (typeof AMOUNT_FIELDS)[number];
export type FareField = AmountField | (typeof TIME_FIELDS)[number];
export type FareTexts = Partial<Record<FareField, string>>;

type ParseResult = { value: number; error?: undefined } | { value?: undefined; error: string };

// Wide bounds, in cents: they catch a missing comma without rejecting a future year's fares.
const RATE_BOUNDS = { min: 30, max: 800 };
const AMOUNT_BOUNDS: Record<AmountField, { min: number; max: number }> = {
  pickupCharge: { min: 50, max: 1000 },
  rateA: RATE_BOUNDS,
  rateB: RATE_BOUNDS,
  rateC: RATE_BOUNDS,
  rateD: RATE_BOUNDS,
  hourlyRate: { min: 1000, max: 10_000 },
};

function removeSpaces(text: string): string {
  return text.toLowerCase().replace(/\s/g, "");
}

function parseAmount(text: string, field: AmountField): ParseResult {
  const match = /^€?(\d+)(?:[.,€](\d{0,2})0*)?(?:€|e|eur|euros?)?(?:ttc)?(?:\/(?:km|h))?$/.exec(
    removeSpaces(text),
  );
  if (!match) return { error: "Saisissez un prix avec deux décimales au plus, par exemple 2,16." };
  const cents = Number(match[1]) * 100 + Number((match[2] ?? "").padEnd(2, "0"));
  const { min, max } = AMOUNT_BOUNDS[field];
  if (cents < min || cents > max)
    return { error: `Ce prix doit être compris entre ${formatEuros(min)} et ${formatEuros(max)}.` };
  return { value: cents };
}

function parseTime(text: string): ParseResult {
  const match = /^([01]?\d|2[0-3]|24(?!\D*\d*[1-9]))(?:(?:heures?|[h:.])([0-5]\d)?)?$/.exec(
    removeSpaces(text),
  );
  if (!match) return { error: "Saisissez une heure, par exemple 19 h ou 19 h 30." };
  return { value: (Number(match[1]) % 24) * 60 + Number(match[2] ?? 0) };
}

/** A blank field clears its figure. An invalid field keeps its figure from `savedFares`. */
export function parseFares(
  texts: FareTexts,
  savedFares: LocalFares,
): { fares: LocalFares; errors: FareTexts } {
  const errors: FareTexts = {};

  function parseFields<Field extends FareField>(
    fields: readonly Field[],
    savedValues: Partial<Record<Field, number>>,
    parseText: (text: string, field: Field) => ParseResult,
  ): Partial<Record<Field, number>> {
    const values: Partial<Record<Field, number>> = {};
    for (const field of fields) {
      const text = texts[field]?.trim();
      if (!text) continue;
      const { value, error } = parseText(text, field);
      values[field] = value ?? savedValues[field];
      if (error) errors[field] = error;
    }
    return values;
  }

  const amounts = parseFields(AMOUNT_FIELDS, savedFares.amounts, parseAmount);
  const times = parseFields(TIME_FIELDS, savedFares.times, parseTime);
  if (times.nightEnd !== undefined && times.nightEnd === times.nightStart) {
    errors.nightEnd ??= "La fin du tarif de nuit doit être différente de son début.";
    return { fares: { ...savedFares, amounts }, errors };
  }
  return { fares: { ...savedFares, amounts, times }, errors };
}

export function formatFares({ amounts, times }: LocalFares): FareTexts {
  const texts: FareTexts = {};
  for (const field of AMOUNT_FIELDS) {
    if (amounts[field] !== undefined) texts[field] = formatDecimal(amounts[field] / 100, 2);
  }
  for (const field of TIME_FIELDS) {
    if (times[field] !== undefined) texts[field] = formatHours(times[field]);
  }
  return texts;
}
