import type { Store } from "@/services/Store";

/** A `Store` whose operations can be made to fail or to wait. */
export class InMemoryStore implements Store {
  /** While set, `load` rejects with it. */
  readError: Error | null = null;
  /** While set, `save` and `clear` reject with it. */
  writeError: Error | null = null;
  saveCallCount = 0;
  private nextOperationDelay: Promise<void> | null = null;

  constructor(public value: string | null = null) {}

  /** Delays the next operation until the returned function is called. Later ones overtake it. */
  pauseNextOperation(): () => void {
    let resumeOperation: () => void;
    this.nextOperationDelay = new Promise((resolve) => {
      resumeOperation = resolve;
    });
    return () => resumeOperation();
  }

  async load(): Promise<string | null> {
    await this.takeDelay();
    if (this.readError) {
      throw this.readError;
    }
    return this.value;
  }

  save(serializedState: string): Promise<void> {
    this.saveCallCount += 1;
    return this.writeValue(serializedState);
  }

  clear(): Promise<void> {
    return this.writeValue(null);
  }

  private takeDelay(): Promise<void> | null {
    const delay = this.nextOperationDelay;
    this.nextOperationDelay = null;
    return delay;
  }

  private async writeValue(value: string | null): Promise<void> {
    await this.takeDelay();
    if (this.writeError) {
      throw this.writeError;
    }
    this.value = value;
  }
}
