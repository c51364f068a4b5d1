import IconX from "@tabler/icons-react-native/IconX";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { FilterChips } from "@/components/on-set/filter-chips";
import { JumpGrid } from "@/components/on-set/jump-grid";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { OnSetRun } from "@/hooks/use-on-set-run";
import { useRunFilterOptions } from "@/hooks/use-run-filter-options";
import { colors } from "@/lib/theme";

interface JumpSheetProps {
  run: OnSetRun;
  isOpen: boolean;
  onClose: () => void;
}

export function JumpSheet({ run, isOpen, onClose }: JumpSheetProps) {
  const { t } = useTranslation(["onSet", "common", "film"]);
  const { dayOptions, sceneOptions } = useRunFilterOptions(run);
  const { filter, changeFilter } = run;

  function handleSelect(shotId: string) {
    run.jumpToShot(shotId);
    onClose();
  }

  return (
    <Modal
      visible={isOpen}
      aria-label={t("jump.title")}
      presentationStyle="pageSheet"
      animationType={useReducedMotion() ? "fade" : "slide"}
      supportedOrientations={["portrait", "landscape"]}
      allowSwipeDismissal
      backdropColor={colors.background}
      onRequestClose={onClose}
    >
      {/* A sheet's insets differ from those of the screen under it. */}
      <SafeAreaProvider>
        <Screen edges={["top", "bottom"]}>
          <View className="flex-row items-center gap-3 pt-3 pr-3 pl-4">
            <Text variant="title" role="heading" className="flex-1">
              {t("jump.title")}
            </Text>
            <IconButton icon={IconX} label={t("common:close")} onPress={onClose} />
          </View>
          <FilterChips
            label={t("jump.dayFilter")}
            options={dayOptions}
            selectedId={filter.dayId}
            onSelect={(dayId) => changeFilter({ dayId, sceneId: null })}
          />
          <FilterChips
            label={t("film:field.scene")}
            options={sceneOptions}
            selectedId={filter.sceneId}
            onSelect={(sceneId) => changeFilter({ ...filter, sceneId })}
          />
          <JumpGrid key={`${filter.dayId}/${filter.sceneId}`} run={run} onSelect={handleSelect} />
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
