import type { z } from "zod";

import type { KeyValueStorage } from "@/lib/sync/dependencies";
import { hasSameItems } from "@/utils/is-equal";
import { parseJson } from "@/utils/parse-json";

// Queued records exist nowhere else, so a new version must migrate the old keys, never drop them.
const FORMAT_VERSION = 1;

export const QUEUE_KEY_PREFIX = `queue.v${FORMAT_VERSION}.`;

const SEQUENCE_KEY = `${QUEUE_KEY_PREFIX}sequence`;

type QueueItem = { id: string; sequence: number };

/** An ordered list with one storage key an item, so browser tabs never overwrite each other. */
export class StoredQueue<T extends QueueItem> {
  /** Replaced, never mutated, on each change. */
  items: readonly T[] = [];
  private entries = new Map<string, { json: string; item: T }>();
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    name: string,
    private readonly schema: z.ZodType<T>,
  ) {
    this.keyPrefix = `${QUEUE_KEY_PREFIX}${name}.`;
    this.reload();
  }

  /**
   * The counter is stored, so an item never sorts ahead of one that another tab has already sent.
   * Throws if storage fails.
   */
  claimSequence(): number {
    const sequence =
      Math.max(
        Number(this.storage.getString(SEQUENCE_KEY)) || 0,
        this.items.at(-1)?.sequence ?? 0,
      ) + 1;
    this.storage.set(SEQUENCE_KEY, String(sequence));
    return sequence;
  }

  get(id: string): T | undefined {
    return this.entries.get(this.keyPrefix + id)?.item;
  }

  /** Appends `item`, or replaces the item with its id. Throws and changes nothing if storage fails. */
  put(item: T): void {
    const json = JSON.stringify(item);
    this.storage.set(this.keyPrefix + item.id, json);
    this.items = this.get(item.id)
      ? this.items.map((other) => (other.id === item.id ? item : other))
      : [...this.items, item];
    this.entries.set(this.keyPrefix + item.id, { json, item });
  }

  remove(id: string): void {
    this.storage.remove(this.keyPrefix + id);
    if (this.entries.delete(this.keyPrefix + id))
      this.items = this.items.filter((item) => item.id !== id);
  }

  /** Adopts other tabs' changes. Returns whether there were any. */
  reload(): boolean {
    const previousEntries = this.entries;
    this.entries = new Map();
    for (const key of this.storage.getAllKeys()) {
      const json = key.startsWith(this.keyPrefix) ? this.storage.getString(key) : undefined;
      if (json === undefined) continue;
      const previousEntry = previousEntries.get(key);
      const item = previousEntry?.json === json ? previousEntry.item : parseJson(json, this.schema);
      if (item) this.entries.set(key, { json, item });
    }

    const items = [...this.entries.values()]
      .map((entry) => entry.item)
      .sort((a, b) => a.sequence - b.sequence || (a.id < b.id ? -1 : 1));
    if (hasSameItems(items, this.items)) return false;
    this.items = items;
    return true;
  }
}
