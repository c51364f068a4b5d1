import { useTranslation } from "react-i18next";
import { useMMKVBoolean } from "react-native-mmkv";

import { usePermissions, useProject } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import { confirm } from "@/lib/confirm";
import { getAccountStorage } from "@/lib/storage";

type LockOccasion = "on-set" | "pdf-export";

type NumberLockPrompt = { isOffered: boolean; accept: () => void; dismiss: () => void };

/** Offers owners and editors to lock the shot numbers, once for each project and `occasion`. */
export function useNumberLockPrompt(occasion: LockOccasion): NumberLockPrompt {
  const project = useProject();
  const { canEdit } = usePermissions();
  const { setShotNumbers } = useProjectActions();
  const [isAnswered, setIsAnswered] = useMMKVBoolean(
    `number-lock-offer.${project.id}.${occasion}`,
    getAccountStorage(),
  );

  return {
    isOffered: canEdit && project.numbersLockedAt === null && !isAnswered,
    accept: () => {
      setIsAnswered(true);
      setShotNumbers("lock");
    },
    dismiss: () => setIsAnswered(true),
  };
}

/** Returns a function that makes the offer in a dialog, and resolves once it is answered. */
export function useNumberLockOffer(occasion: LockOccasion): () => Promise<void> {
  const { t } = useTranslation("shots");
  const { isOffered, accept, dismiss } = useNumberLockPrompt(occasion);

  return async () => {
    if (!isOffered) return;
    const isConfirmed = await confirm({
      title: t("numbers.offerTitle"),
      message: t("numbers.offerMessage"),
      confirmLabel: t("numbers.lock"),
      cancelLabel: t("numbers.notNow"),
    });
    if (isConfirmed) accept();
    else dismiss();
  };
}
