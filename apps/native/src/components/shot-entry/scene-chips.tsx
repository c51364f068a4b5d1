import IconPlus from "@tabler/icons-react-native/IconPlus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { EntryChip } from "@/components/shot-entry/entry-chip";
import { NewSceneInput } from "@/components/shot-entry/new-scene-input";
import { getSceneId, useFieldOptions } from "@/components/shot-fields/use-field-options";

type SceneChipsProps = { sceneId: string | null; onChange: (sceneId: string | null) => void };

export function SceneChips({ sceneId, onChange }: SceneChipsProps) {
  const { t } = useTranslation("shots");
  const [isCreating, setIsCreating] = useState(false);
  const options = useFieldOptions().sceneId;

  if (isCreating) {
    return (
      <View className="flex-1 px-2.5">
        <NewSceneInput
          inputClassName="h-13 flex-1"
          onFinish={(createdId) => onChange(createdId ?? sceneId)}
        />
      </View>
    );
  }

  return (
    <FlatList
      horizontal
      // The newest scenes are the likeliest choice, so they come first.
      data={[...options].reverse()}
      keyExtractor={({ value }) => value}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-1 px-2.5"
      ListHeaderComponent={
        <EntryChip
          icon={IconPlus}
          label={t("entry.newScene")}
          onPress={() => setIsCreating(true)}
        />
      }
      renderItem={({ item }) => (
        <EntryChip
          label={item.label}
          isSelected={getSceneId(item.value) === sceneId}
          onPress={() => onChange(getSceneId(item.value))}
        />
      )}
    />
  );
}
