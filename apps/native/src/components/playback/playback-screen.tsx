import IconPlayerPlay from "@tabler/icons-react-native/IconPlayerPlay";
import { useTranslation } from "react-i18next";

import { Player, type PlayerProps } from "@/components/playback/player";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export function PlaybackScreen(props: PlayerProps) {
  const { t } = useTranslation("board");

  return (
    <Screen edges={["top", "bottom"]}>
      {props.clips.length > 0 ? (
        <Player {...props} />
      ) : (
        <EmptyState
          icon={IconPlayerPlay}
          title={t("playback.emptyTitle")}
          message={t("playback.emptyMessage")}
          action={
            <Button variant="secondary" label={t("playback.close")} onPress={props.onClose} />
          }
        />
      )}
    </Screen>
  );
}
