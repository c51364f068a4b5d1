import { atom, type Atom } from "jotai";

import { type AccountData, accountDataAtom } from "@/lib/sync/account-data";
import { stabilizeList } from "@/lib/sync/group-atoms";

function createAccountListAtom<T>(getItems: (account: AccountData) => readonly T[]): Atom<T[]> {
  return stabilizeList(
    atom((get) => {
      const account = get(accountDataAtom);
      if (!account) return [];
      get(account.revisionAtom);
      return [...getItems(account)];
    }),
  );
}

export const pendingMutationsAtom = createAccountListAtom(({ engine }) =>
  engine.getPendingMutations(),
);
export const rejectionsAtom = createAccountListAtom(({ engine }) => engine.rejections.items);
export const uploadsAtom = createAccountListAtom(({ uploads }) => uploads.items);

/** Edits and images that exist only on this device and that a sign-out would delete. */
export const pendingCountAtom = atom(
  (get) => get(pendingMutationsAtom).length + get(uploadsAtom).length,
);

/** Rejected edits and failed uploads, which wait for the user. */
export const failedCountAtom = atom(
  (get) => get(rejectionsAtom).length + get(uploadsAtom).filter(({ failure }) => failure).length,
);
