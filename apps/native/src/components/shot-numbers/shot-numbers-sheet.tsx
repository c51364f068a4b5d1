import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NumberingActions } from "@/components/shot-numbers/numbering-actions";
import { NumberingExample } from "@/components/shot-numbers/numbering-example";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { Text } from "@/components/ui/text";
import { useProject } from "@/hooks/use-project";

export function ShotNumbersSheet() {
  const { t } = useTranslation("shots");
  const isLocked = useProject().numbersLockedAt !== null;

  return (
    <SheetScreen title={t("numbers.title")} footer={<NumberingActions isLocked={isLocked} />}>
      <NumberingExample isLocked={isLocked} />
      <View aria-live="polite" className="gap-1">
        <Text variant="input" className="font-sans-semibold">
          {t(isLocked ? "numbers.lockedTitle" : "numbers.unlockedTitle")}
        </Text>
        <Text className="text-muted">
          {t(isLocked ? "numbers.lockedMessage" : "numbers.unlockedMessage")}
        </Text>
      </View>
    </SheetScreen>
  );
}
