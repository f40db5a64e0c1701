import { assertWithinStorageLimit } from "@/services/storageLimit";
import type { Store } from "@/services/Store";

/** A `Store` whose operations can be made to fail or to wait. */
export class InMemoryStore implements Store {
  /** While set, `load` rejects with it. */
  readError: Error | null = null;
  /** While set, `save` and `clear` reject with it. */
  writeError: Error | null = null;
  saveCallCount = 0;
  private resumed: Promise<void> = Promise.resolve();

  constructor(public value: string | null = null) {}

  /** Delays every operation until the returned function is called. */
  pauseOperations(): () => void {
    let resumeOperations: () => void;
    this.resumed = new Promise((resolve) => {
      resumeOperations = resolve;
    });
    return () => resumeOperations();
  }

  async load(): Promise<string | null> {
    await this.resumed;
    if (this.readError) {
      throw this.readError;
    }
    return this.value;
  }

  async save(serializedState: string): Promise<void> {
    this.saveCallCount += 1;
    assertWithinStorageLimit(serializedState);
    await this.writeValue(serializedState);
  }

  clear(): Promise<void> {
    return this.writeValue(null);
  }

  private async writeValue(value: string | null): Promise<void> {
    await this.resumed;
    if (this.writeError) {
      throw this.writeError;
    }
    this.value = value;
  }
}
