import { Stack, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions, View } from "react-native";

import { ShotFrame } from "@/components/frame/shot-frame";
import { HeaderActions } from "@/components/ui/header-actions";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { useProject } from "@/hooks/use-project";
import { useShot, useShotNumber } from "@/hooks/use-shots";

// A native header does not bound a custom title, so the Back button and thumbnail are subtracted.
const HEADER_BUTTONS_WIDTH = 176;

/** Names the thread's shot in the header, with a thumbnail that opens the shot. */
export function ThreadHeader({ shotId }: { shotId: string | null }) {
  const { t } = useTranslation("comments");
  const router = useRouter();
  const project = useProject();
  const shot = useShot(shotId ?? undefined);
  const number = useShotNumber(shotId ?? "");
  const maxWidth = useWindowDimensions().width - HEADER_BUTTONS_WIDTH;
  const subtitle = shot ? [number, shot.content].filter(Boolean).join(" · ") : project.title;

  const renderTitle = () => (
    <View
      style={Platform.select({ ios: { maxWidth, alignItems: "center" }, android: { maxWidth } })}
    >
      <Text variant="heading" role="heading" numberOfLines={1} maxFontSizeMultiplier={1}>
        {t("title")}
      </Text>
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {subtitle}
      </Text>
    </View>
  );

  return (
    <>
      <Stack.Screen options={{ title: t("title"), headerTitle: renderTitle }} />
      <HeaderActions>
        {shot && (
          <PressableScale
            aria-label={t("openShot", { number })}
            className="h-11 justify-center"
            onPress={() =>
              // Returns to Shot detail if the thread was opened from it, and otherwise replaces the thread.
              router.dismissTo({
                pathname: "/projects/[projectId]/shots/[shotId]",
                params: { projectId: project.id, shotId: shot.id },
              })
            }
          >
            <ShotFrame
              shotId={shot.id}
              size="thumbnail"
              isCropped
              className="h-9 w-16 rounded-md"
            />
          </PressableScale>
        )}
      </HeaderActions>
    </>
  );
}
