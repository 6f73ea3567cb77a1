export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Prefixes "à" and contracts the article: "à Lyon", "au Mans", "aux Invalides". */
export function addPreposition(name: string): string {
  return `à ${name}`.replace(/^à [Ll]e /, "au ").replace(/^à [Ll]es /, "aux ");
}

export function isPlural(name: string): boolean {
  return name.startsWith("les ");
}
