/** The subset of AsyncStorage that the app uses. `multiSet` is not atomic on iOS. */
export interface Storage {
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  getAllKeys(): Promise<readonly string[]>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export function retryOnce<Result>(operation: () => Promise<Result>): Promise<Result> {
  return operation().catch(operation);
}
