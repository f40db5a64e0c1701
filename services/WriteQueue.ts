import { shallowEqual } from "react-redux";

const WRITE_TIMEOUT_MS = 5000;
const RETRY_DELAY_MS = 3000;

interface WriteQueueOptions<State> {
  /** The state that the storage already holds, or `null` if it must be written. */
  storedState: State | null;
  writeState: (state: State) => Promise<void>;
  onSuccess: () => void;
  onFailure: (cause: unknown) => void;
}

/**
 * Writes until the storage holds the latest state. One write is in flight until it settles or
 * times out, and of the states queued meanwhile only the latest is written.
 */
export class WriteQueue<State extends object> {
  private latestState: State | null;
  /** `null` while the stored value is unknown. */
  private storedState: State | null;
  private currentWrite: Promise<void> | null = null;
  /** The timeout of the current write, or the delay before a retry. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(private readonly options: WriteQueueOptions<State>) {
    this.latestState = options.storedState;
    this.storedState = options.storedState;
  }

  enqueueState(state: State): void {
    this.latestState = state;
    this.writeLatestState();
  }

  /** Has no effect while a write is in flight, or when the latest state is stored. */
  writeLatestState(): void {
    const state = this.latestState;
    if (state === null || this.isStopped || this.currentWrite || this.isLatestStateStored()) {
      return;
    }
    const write = this.options.writeState(state);
    this.currentWrite = write;
    this.startTimer(WRITE_TIMEOUT_MS, () =>
      this.handleFailure(write, new Error(`write exceeded ${WRITE_TIMEOUT_MS} ms`)),
    );
    write.then(
      () => this.handleSuccess(write, state),
      (cause: unknown) => this.handleFailure(write, cause),
    );
  }

  stopWriting(): void {
    this.isStopped = true;
    this.currentWrite = null;
    clearTimeout(this.timer);
  }

  private isLatestStateStored(): boolean {
    return shallowEqual(this.latestState, this.storedState);
  }

  private startTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  /** A write that timed out can still succeed, and replace a later state, which is written again. */
  private handleSuccess(write: Promise<void>, state: State): void {
    this.storedState = state;
    if (write === this.currentWrite) {
      this.currentWrite = null;
      clearTimeout(this.timer);
    }
    if (this.isLatestStateStored()) {
      this.options.onSuccess();
    } else {
      this.writeLatestState();
    }
  }

  /** Ignores a write that has already been reported as timed out. */
  private handleFailure(write: Promise<void>, cause: unknown): void {
    if (write === this.currentWrite) {
      this.currentWrite = null;
      this.storedState = null;
      this.startTimer(RETRY_DELAY_MS, () => this.writeLatestState());
      this.options.onFailure(cause);
    }
  }
}
