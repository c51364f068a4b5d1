import IconLinkOff from "@tabler/icons-react-native/IconLinkOff";
import { Stack } from "expo-router";
import { useTranslation } from "react-i18next";

import { SharePageFrame } from "@/components/share/share-page-frame";
import { SharePageSkeleton } from "@/components/share/share-page-skeleton";
import { SharedBoard } from "@/components/share/shared-board";
import { SharedPlayback } from "@/components/share/shared-playback";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { useSharedStoryboard } from "@/hooks/use-shared-storyboard";
import { ApiError } from "@/lib/api/client";

interface SharePageProps {
  token: string;
  /** When set, the page plays the storyboard from this shot. */
  playShotId?: string;
}

export function SharePage({ token, playShotId }: SharePageProps) {
  const { t } = useTranslation("share");
  const { data: storyboard, error, refetch } = useSharedStoryboard(token);

  // Checked before `storyboard`, which the query retains when a refetch finds the link revoked.
  if (error instanceof ApiError && error.status === 404) {
    return (
      <SharePageFrame>
        <EmptyState
          icon={IconLinkOff}
          title={t("page.unavailableTitle")}
          message={t("page.unavailableMessage")}
        />
      </SharePageFrame>
    );
  }
  if (!storyboard) {
    return (
      <SharePageFrame>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <SharePageSkeleton />}
      </SharePageFrame>
    );
  }
  return (
    <>
      <Stack.Screen options={{ title: storyboard.title }} />
      {playShotId ? (
        <SharedPlayback token={token} storyboard={storyboard} initialShotId={playShotId} />
      ) : (
        <SharePageFrame>
          <SharedBoard token={token} storyboard={storyboard} />
        </SharePageFrame>
      )}
    </>
  );
}
