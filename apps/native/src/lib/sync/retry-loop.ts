import { isUnauthorized } from "@/lib/api/api-error";
import type { Clock } from "@/lib/sync/dependencies";

const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

type RetryLoopOptions = {
  /** Does one unit of work and returns whether there may be more. */
  runStep: () => Promise<boolean>;
  /** Called when a step fails, and when one succeeds after that. */
  onErrorChange?: () => void;
  clock: Clock;
};

/** Runs one step at a time. A failed step is retried with jittered backoff; a 401 pauses until `resume`. */
export class RetryLoop {
  /** The error of the last step, or null if it succeeded. */
  error: unknown = null;
  isStopped = false;
  private failureCount = 0;
  private isWaiting = false;
  private hasNewWork = false;
  private cancelTimer?: () => void;
  private currentRun: Promise<void> | null = null;

  constructor(private readonly options: RetryLoopOptions) {}

  /** Signals new work without shortening a backoff. Resolves when the loop settles. */
  async wake(): Promise<void> {
    if (this.isWaiting || this.isStopped) return;
    this.hasNewWork = true;
    await (this.currentRun ??= this.run());
  }

  /** Like `wake`, but ends a backoff or a pause. */
  resume(): Promise<void> {
    this.failureCount = 0;
    return this.retry();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimer?.();
  }

  private retry(): Promise<void> {
    this.cancelTimer?.();
    this.isWaiting = false;
    return this.wake();
  }

  private async run(): Promise<void> {
    // Yields first, so that `currentRun` is assigned before a step can call `wake`.
    await Promise.resolve();
    try {
      while (this.hasNewWork && !this.isStopped) {
        this.hasNewWork = false;
        if (await this.options.runStep()) this.hasNewWork = true;
        this.failureCount = 0;
        this.setError(null);
      }
    } catch (error) {
      this.isWaiting = true;
      if (!isUnauthorized(error) && !this.isStopped) this.scheduleRetry();
      this.setError(error);
    }
    this.currentRun = null;
  }

  private setError(error: unknown): void {
    if (error === this.error) return;
    this.error = error;
    if (!this.isStopped) this.options.onErrorChange?.();
  }

  private scheduleRetry(): void {
    const { clock } = this.options;
    const delayMs = Math.min(BASE_DELAY_MS * 2 ** this.failureCount++, MAX_DELAY_MS);
    this.cancelTimer = clock.setTimer(
      () => void this.retry(),
      (delayMs * (1 + clock.random())) / 2,
    );
  }
}
