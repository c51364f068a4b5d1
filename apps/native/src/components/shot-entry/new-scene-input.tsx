import IconCheck from "@tabler/icons-react-native/IconCheck";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EntryInput } from "@/components/shot-entry/entry-input";
import { IconButton } from "@/components/ui/icon-button";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useScenes } from "@/hooks/use-scenes";
import { getNewSceneValues, SCENE_TEXT_LIMITS } from "@/lib/plan/fields";
import { toast } from "@/lib/toast";
import { countCodePoints } from "@/utils/count-code-points";

type NewSceneInputProps = {
  /** Receives null when the name was left blank, which creates nothing. */
  onFinish: (sceneId: string | null) => void;
  inputClassName: string;
};

/** Creates the next scene from a name. Its other fields are edited in Plan. */
export function NewSceneInput({ onFinish, inputClassName }: NewSceneInputProps) {
  const { t } = useTranslation("shots");
  const { createRow } = useProjectActions();
  const scenes = useScenes();
  const [text, setText] = useState("");
  const name = text.trim();
  const nameLength = countCodePoints(name);
  const isTooLong = nameLength > SCENE_TEXT_LIMITS.name;

  function createScene(): void {
    if (name === "") {
      onFinish(null);
    } else if (isTooLong) {
      toast.error(t("invalid.tooLong", { length: nameLength, limit: SCENE_TEXT_LIMITS.name }));
    } else {
      const sceneId = createRow("scenes", { ...getNewSceneValues(scenes), name });
      if (sceneId) onFinish(sceneId);
    }
  }

  return (
    <View className="flex-1 flex-row items-center gap-1">
      <EntryInput
        autoFocus
        aria-label={t("entry.sceneName")}
        placeholder={t("entry.sceneName")}
        value={text}
        onChangeText={setText}
        isInvalid={isTooLong}
        onSubmit={createScene}
        className={inputClassName}
      />
      <IconButton
        icon={IconCheck}
        variant="tint"
        label={t("entry.createScene")}
        onPress={createScene}
      />
    </View>
  );
}
