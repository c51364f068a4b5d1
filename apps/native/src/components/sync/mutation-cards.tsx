import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconClock from "@tabler/icons-react-native/IconClock";
import { useTranslation } from "react-i18next";

import { ChangeCard } from "@/components/sync/change-card";
import { Button } from "@/components/ui/button";
import { useChangeLocation } from "@/hooks/use-change-location";
import { useIsOnline } from "@/hooks/use-connection";
import { useErrorMessage } from "@/hooks/use-error-message";
import { ApiError } from "@/lib/api/api-error";
import { getAccountData } from "@/lib/sync/account-data";
import { getChangeText } from "@/lib/sync/change-text";
import { getChangeTitle } from "@/lib/sync/change-title";
import { confirmDiscard } from "@/lib/sync/confirm-discard";
import type { Mutation, Rejection } from "@/lib/sync/mutation";
import { colors } from "@/lib/theme";

/** A change that carries the shot's content shows it as its text, so the location omits it. */
function getLocationShotId(mutation: Mutation): string | undefined {
  const hasContent = "values" in mutation && "content" in mutation.values;
  return mutation.table === "shots" && !hasContent ? mutation.rowId : undefined;
}

export function PendingCard({ mutation, error }: { mutation: Mutation; error: unknown }) {
  const { t } = useTranslation("sync");
  const location = useChangeLocation(mutation.projectId, getLocationShotId(mutation));
  // Offline, a failed attempt is expected and says nothing about this change.
  const isFailing = useIsOnline() && error !== null;
  const errorMessage = useErrorMessage(isFailing ? error : null);

  async function discard(): Promise<void> {
    if (await confirmDiscard())
      getAccountData()?.engine.getProject(mutation.projectId).discard(mutation);
  }

  return (
    <ChangeCard
      leading={<IconClock size={22} color={colors.muted} />}
      title={getChangeTitle(mutation, t)}
      location={location}
      text={getChangeText([mutation])}
      errorMessage={errorMessage}
      actions={
        isFailing && (
          <Button size="sm" variant="secondary" label={t("unsynced.discard")} onPress={discard} />
        )
      }
    />
  );
}

export function RejectionCard({ rejection }: { rejection: Rejection }) {
  const { t } = useTranslation("sync");
  const [mutation] = rejection.mutations;
  const location = useChangeLocation(rejection.projectId, getLocationShotId(mutation));
  const errorMessage = useErrorMessage(new ApiError(rejection));
  const dismiss = () => getAccountData()?.engine.dismissRejection(rejection.id);

  return (
    <ChangeCard
      leading={<IconAlertCircle size={22} color={colors.destructive} />}
      title={getChangeTitle(mutation, t)}
      location={location}
      text={getChangeText(rejection.mutations)}
      errorMessage={errorMessage}
      actions={
        <Button size="sm" variant="secondary" label={t("unsynced.dismiss")} onPress={dismiss} />
      }
    />
  );
}
