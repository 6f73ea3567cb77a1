// Written without Intl, whose output on Hermes depends on the version of the operating system.

/** "11,00", "3 650". */
export function formatDecimal(value: number, fractionDigits: number): string {
  return value
    .toFixed(fractionDigits)
    .replace(".", ",")
    .replace(/\B(?=(\d{3})+\b)/g, " ");
}

/** At most two decimals, without trailing zeros: "1,5". */
export function formatNumber(value: number): string {
  return formatDecimal(value, 2).replace(/,00$|0$/, "");
}

export function formatEuros(cents: number): string {
  return `${formatDecimal(cents / 100, 2)} €`;
}

/** "19 h", "3 h 50". */
export function formatHours(totalMinutes: number): string {
  const hours = `${Math.floor(totalMinutes / 60)} h`;
  const minutes = totalMinutes % 60;
  return minutes === 0 ? hours : `${hours} ${String(minutes).padStart(2, "0")}`;
}
