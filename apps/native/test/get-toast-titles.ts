import { toast } from "burnt";

export function getToastTitles(): string[] {
  return jest.mocked(toast).mock.calls.map(([{ title }]) => title);
}
