import { type Account, getShots } from "./api";

export function toShots(...contents: string[]): object[] {
  return contents.map((content) => ({ content }));
}

/** Return the stored content of each shot, in story order. */
export async function getContents(account: Account, projectId: string): Promise<string[]> {
  return (await getShots(account, projectId)).map(({ content }) => content);
}
