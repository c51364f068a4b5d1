import IconLock from "@tabler/icons-react-native/IconLock";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldError } from "@/components/shot-detail/detail-text-field";
import { ShotTextInput } from "@/components/shot-fields/shot-text-input";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useFieldEditor } from "@/hooks/use-field-editor";
import { useProject } from "@/hooks/use-project";
import { useShotNumber } from "@/hooks/use-shots";
import type { Shot } from "@/lib/api/types";
import { cn } from "@/utils/cn";

function LockedNumberField({ shot, onOpenSettings }: { shot: Shot; onOpenSettings: () => void }) {
  const { t } = useTranslation("shots");
  const editor = useFieldEditor(shot, "number");

  return (
    <View>
      <View className="min-h-13.5 flex-row items-center gap-1 pr-1.5 pl-3">
        <Text className="flex-1">{t("field.number")}</Text>
        <IconButton icon={IconLock} label={t("numbers.title")} onPress={onOpenSettings} />
        <ShotTextInput
          aria-label={t("field.number")}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          value={editor.text}
          onChangeText={editor.changeText}
          onBlur={editor.commit}
          className={cn(
            "h-11 w-25 rounded-[10px] border text-center font-mono",
            editor.error ? "border-destructive" : "border-input focus:border-primary",
          )}
        />
      </View>
      <FieldError editor={editor} />
    </View>
  );
}

/** A number can be edited only while the project's numbers are locked. */
export function NumberField({ shot }: { shot: Shot }) {
  const { t } = useTranslation("shots");
  const project = useProject();
  const number = useShotNumber(shot.id);
  const openSettings = () => router.push(`/projects/${project.id}/shot-numbers`);

  if (project.numbersLockedAt)
    return <LockedNumberField shot={shot} onOpenSettings={openSettings} />;
  return (
    <ListRow
      chevron
      title={t("field.number")}
      value={number}
      className="px-3"
      onPress={openSettings}
    />
  );
}
