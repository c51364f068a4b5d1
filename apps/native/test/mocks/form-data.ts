/** Accepts an expo-file-system File, as the phone's FormData does. Node's would turn it into a string. */
export class TestFormData extends Map<string, unknown> {
  append(name: string, value: unknown): void {
    this.set(name, value);
  }
}
