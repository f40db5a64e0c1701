/** One durable value. */
export interface Store {
  /** Resolves to `null` when nothing is stored. */
  load(): Promise<string | null>;
  /** Rejects, and keeps the stored value, when `serializedState` exceeds `MAX_STORED_BYTES`. */
  save(serializedState: string): Promise<void>;
  clear(): Promise<void>;
}
