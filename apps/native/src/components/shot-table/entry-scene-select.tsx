import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { NewSceneInput } from "@/components/shot-entry/new-scene-input";
import { getSceneId, useFieldOptions } from "@/components/shot-fields/use-field-options";
import { COLUMN_CLASSES } from "@/components/shot-table/column-classes";
import { EntrySelect } from "@/components/shot-table/entry-select";
import { useScene } from "@/hooks/use-scenes";

const NEW_SCENE = "new";
// The `lg` breakpoint, below which the column shows scene numbers without their names.
const MIN_WIDTH_FOR_NAME = 1024;

type EntrySceneSelectProps = {
  sceneId: string | null;
  onChange: (sceneId: string | null) => void;
  onCreated: () => void;
  onSubmit: () => void;
};

export function EntrySceneSelect({
  sceneId,
  onChange,
  onCreated,
  onSubmit,
}: EntrySceneSelectProps) {
  const { t } = useTranslation("shots");
  const [isCreating, setIsCreating] = useState(false);
  const options = useFieldOptions().sceneId;
  const selectedOption = options.find(({ value }) => value === sceneId) ?? options[0];
  const scene = useScene(sceneId);
  const hasRoomForName = useWindowDimensions().width >= MIN_WIDTH_FOR_NAME;

  if (isCreating) {
    return (
      <View className="w-48 flex-row">
        <NewSceneInput
          inputClassName="h-11 flex-1 px-2 text-[14px]"
          onFinish={(createdId) => {
            onChange(createdId ?? sceneId);
            setIsCreating(false);
            onCreated();
          }}
        />
      </View>
    );
  }

  return (
    <View className={COLUMN_CLASSES.sceneId}>
      <EntrySelect
        label={t("field.sceneId")}
        text={hasRoomForName ? selectedOption.label : (scene?.number ?? "–")}
        value={selectedOption.value}
        options={[...options, { value: NEW_SCENE, label: `+ ${t("entry.newScene")}` }]}
        onChange={(value) =>
          value === NEW_SCENE ? setIsCreating(true) : onChange(getSceneId(value))
        }
        onSubmit={onSubmit}
      />
    </View>
  );
}
