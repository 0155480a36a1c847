export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** A missing key maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all values in one transaction. */
  setMany(values: Record<string, string>): Promise<void>;
}
