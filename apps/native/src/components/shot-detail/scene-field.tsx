import IconSelector from "@tabler/icons-react-native/IconSelector";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SceneBadge } from "@/components/frame/scene-badge";
import { OptionSelect } from "@/components/shot-fields/option-select";
import { getSceneId, NO_SCENE, useFieldOptions } from "@/components/shot-fields/use-field-options";
import { Text } from "@/components/ui/text";
import { usePermissions } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useScene } from "@/hooks/use-scenes";
import type { Shot } from "@/lib/api/types";
import { colors } from "@/lib/theme";

export function SceneField({ shot }: { shot: Shot }) {
  const { t } = useTranslation("shots");
  const { canEdit } = usePermissions();
  const { updateShot } = useProjectActions();
  const options = useFieldOptions();
  const scene = useScene(shot.sceneId);

  const content = (
    <View className="min-h-12 flex-row items-center gap-2 px-3">
      <Text className="mr-auto shrink-0">{t("field.sceneId")}</Text>
      {scene && <SceneBadge number={scene.number} />}
      <Text numberOfLines={1} className="text-muted shrink">
        {scene ? scene.name : t("noScene", { ns: "film" })}
      </Text>
      {canEdit && <IconSelector size={18} color={colors.muted} />}
    </View>
  );
  if (!canEdit) return content;

  return (
    <OptionSelect
      label={t("field.sceneId")}
      value={scene?.id ?? NO_SCENE}
      options={options.sceneId}
      onChange={(value) => updateShot(shot.id, { sceneId: getSceneId(value) })}
    >
      {content}
    </OptionSelect>
  );
}
