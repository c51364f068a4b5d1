import { useTranslation } from "react-i18next";
import { Switch } from "react-native";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { colors } from "@/lib/theme";

type KeepNumbersRowProps = {
  value: boolean;
  conflictingNumber: string | null;
  onChange: (value: boolean) => void;
};

export function KeepNumbersRow({ value, conflictingNumber, onChange }: KeepNumbersRowProps) {
  const { t } = useTranslation("imports");

  return (
    <Card>
      <ListRow
        title={t("keepNumbers")}
        subtitle={
          conflictingNumber === null
            ? t("keepNumbersHint")
            : t("numberInUse", { number: conflictingNumber })
        }
        trailing={
          <Switch
            aria-label={t("keepNumbers")}
            value={value}
            disabled={conflictingNumber !== null}
            trackColor={{ false: colors.input, true: colors.primary }}
            thumbColor={colors.foreground}
            onValueChange={onChange}
          />
        }
      />
    </Card>
  );
}
