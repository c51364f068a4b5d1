import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";

// Longer text starts collapsed, so that the reason and the buttons below it stay in view.
const MAX_EXPANDED_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 3;

export function ChangeText({ text }: { text: string }) {
  const { t } = useTranslation("sync");
  const [isCollapsed, setIsCollapsed] = useState(text.length > MAX_EXPANDED_LENGTH);

  return (
    <View className="bg-background rounded-[10px] px-3 py-2.5">
      <Text selectable numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isCollapsed && (
        <Button
          size="sm"
          variant="ghost"
          className="self-end"
          label={t("unsynced.showAll")}
          onPress={() => setIsCollapsed(false)}
        />
      )}
    </View>
  );
}
