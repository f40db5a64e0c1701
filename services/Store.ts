/** One durable value. */
export interface Store {
  /** Resolves to `null` when nothing is stored. */
  load(): Promise<string | null>;
  save(serializedState: string): Promise<void>;
  clear(): Promise<void>;
}
