import IconFileSpreadsheet from "@tabler/icons-react-native/IconFileSpreadsheet";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ImportNotice } from "@/components/imports/import-notice";
import { Button } from "@/components/ui/button";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useIsOnline } from "@/hooks/use-connection";
import type { ImportPreviewState } from "@/hooks/use-import";
import { pickFile } from "@/lib/imports/pick-file";
import { toast } from "@/lib/toast";

type ImportSourceFormProps = {
  text: string;
  onChangeText: (text: string) => void;
  previewState: ImportPreviewState;
};

export function ImportSourceForm({ text, onChangeText, previewState }: ImportSourceFormProps) {
  const { t } = useTranslation("imports");
  const { isLoading, error, previewSource } = previewState;
  const isOnline = useIsOnline();

  const previewFile = (): Promise<void> =>
    pickFile().then(
      (file) => {
        if (file) previewSource({ file });
      },
      () => toast.error(t("error.unreadable")),
    );

  return (
    <ScrollScreen className="pt-3">
      <View className="gap-1.5">
        <Text variant="title" role="heading">
          {t("heading")}
        </Text>
        <Text className="text-muted">{t("introduction")}</Text>
      </View>
      <TextField
        label={t("pasteLabel")}
        placeholder={t("pastePlaceholder")}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={onChangeText}
        inputClassName="h-44 text-[15px]"
      />
      <ImportNotice error={error} />
      <View className="gap-2">
        <Button
          label={t("preview")}
          loading={isLoading}
          disabled={!isOnline || (!isLoading && text.trim() === "")}
          onPress={() => previewSource({ text })}
        />
        <Button
          label={t("chooseFile")}
          icon={IconFileSpreadsheet}
          variant="secondary"
          disabled={!isOnline || isLoading}
          onPress={previewFile}
        />
        <Text variant="secondary" className="pt-1 text-center">
          {t("fileHint")}
        </Text>
      </View>
    </ScrollScreen>
  );
}
