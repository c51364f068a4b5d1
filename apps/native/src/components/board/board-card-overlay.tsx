import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CommentCount } from "@/components/comments/comment-count";
import { ViewfinderCorners } from "@/components/frame/viewfinder-corners";
import { Text } from "@/components/ui/text";
import { useCommentCount } from "@/hooks/use-comments";
import { useShotImages } from "@/hooks/use-images";
import type { ShotSize } from "@/lib/api/types";
import { colors } from "@/lib/theme";

interface BoardCardOverlayProps {
  shotId: string;
  shotSize: ShotSize;
}

export function BoardCardOverlay({ shotId, shotSize }: BoardCardOverlayProps) {
  const { t } = useTranslation("film");
  const hasImage = useShotImages(shotId).length > 0;
  const hasComments = useCommentCount(shotId) > 0;

  return (
    <>
      {!hasImage && (
        <>
          <ViewfinderCorners size={10} inset={7} color={colors.input} />
          <Text
            variant="mono"
            className="absolute bottom-2.5 left-3 rounded bg-card px-1 text-muted"
          >
            {t(`size.${shotSize}`)}
          </Text>
        </>
      )}
      {hasComments && (
        <View className="absolute top-1.5 right-1.5 rounded-full bg-background/90 px-2 py-0.5">
          <CommentCount shotId={shotId} />
        </View>
      )}
    </>
  );
}
