interface Dictionary {
  has(word: string): boolean;
}

export interface Dictionaries {
  french: Dictionary;
  english: Dictionary;
}

async function loadDictionary(settingsPath: string): Promise<Dictionary> {
  // cspell-lib exports an ES module only, and the scripts run as CommonJS.
  const { getDictionary, readSettings } = await import("cspell-lib");
  const settings = await readSettings(settingsPath);
  const names = settings.dictionaryDefinitions?.map(({ name }) => name);
  const dictionary = await getDictionary({ ...settings, dictionaries: names });
  // ignoreCase would also ignore accents, so the lower-case form is looked up separately.
  const hasForm = (form: string): boolean => dictionary.has(form, { ignoreCase: false });
  return { has: (word) => hasForm(word) || hasForm(word.toLowerCase()) };
}

export async function loadDictionaries(): Promise<Dictionaries> {
  return {
    french: await loadDictionary(require.resolve("@cspell/dict-fr-fr/cspell-ext.json")),
    english: await loadDictionary(require.resolve("@cspell/dict-en-gb-mit/cspell-ext.json")),
  };
}
