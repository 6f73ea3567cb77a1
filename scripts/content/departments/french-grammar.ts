export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Prefixes "à" and contracts the article: "à Lyon", "au Mans", "aux Invalides". */
export function addPreposition(name: string): string {
  return `à ${name}`.replace(/^à [Ll]e /, "au ").replace(/^à [Ll]es /, "aux ");
}

/** Prefixes "de" and contracts or elides it: "de Lyon", "du Mans", "d’Oyonnax". */
export function addGenitive(name: string): string {
  // Most French town names have an aspirated H.
  if (/^([AEÉIOU]|Y[^aeiou]|Hyères|Hén|Héri|Héro|Hendaye|Hennebont|Hirson|Hazebrouck)/.test(name)) return `d’${name}`;
  return `de ${name}`.replace(/^de Le /, "du ").replace(/^de Les /, "des ");
}

export function isPlural(name: string): boolean {
  return name.startsWith("les ");
}
