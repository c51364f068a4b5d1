import { useProjectId } from "@/hooks/use-project";
import { useStoredState } from "@/hooks/use-stored-state";
import { type EntryDraft, entryDraftSchema } from "@/lib/shot-entry/draft";

export type EntryDraftAccess = {
  getLatestDraft: () => EntryDraft;
  updateDraft: (changes: Partial<EntryDraft>) => void;
};

export function useEntryDraft(
  createInitialDraft: () => EntryDraft,
): EntryDraftAccess & { draft: EntryDraft } {
  const key = `shot-entry.${useProjectId()}`;
  const { value, getLatestValue, setValue } = useStoredState(
    key,
    entryDraftSchema,
    createInitialDraft,
  );

  return {
    draft: value,
    getLatestDraft: getLatestValue,
    updateDraft: (changes) => setValue({ ...getLatestValue(), ...changes }),
  };
}
