/** A key-value store whose writes call `beforeWrite`, which throws to simulate a full disk or a kill. */
export class MemoryStorage {
  constructor(
    private readonly values: Map<string, string>,
    private readonly beforeWrite: (kind: "set" | "remove") => void,
  ) {}

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  getAllKeys(): string[] {
    return [...this.values.keys()];
  }

  set(key: string, value: string): void {
    this.beforeWrite("set");
    this.values.set(key, value);
  }

  remove(key: string): void {
    this.beforeWrite("remove");
    this.values.delete(key);
  }

  clearAll(): void {
    this.beforeWrite("remove");
    this.values.clear();
  }
}
