import IconCircleCheckFilled from "@tabler/icons-react-native/IconCircleCheckFilled";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormatPreview } from "@/components/exports/format-preview";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { ExportFormat } from "@/lib/exports/export-data";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

const FORMATS: ExportFormat[] = ["pdf", "image", "csv"];

type FormatPickerProps = {
  value: ExportFormat;
  disabled: boolean;
  onChange: (format: ExportFormat) => void;
};

export function FormatPicker({ value, disabled, onChange }: FormatPickerProps) {
  const { t } = useTranslation("exports");

  return (
    <Section title={t("format")}>
      <View role="radiogroup" aria-label={t("format")} className="flex-row gap-2">
        {FORMATS.map((format) => (
          <PressableScale
            key={format}
            role="radio"
            aria-label={t(`${format}.title`)}
            aria-checked={format === value}
            disabled={disabled}
            onPress={() => onChange(format)}
            className={cn(
              "flex-1 items-center rounded-xl border px-1 py-3",
              format === value ? "border-primary bg-primary-subtle" : "border-border bg-card",
            )}
          >
            <FormatPreview format={format} />
            <Text className="font-sans-semibold pt-3 text-center">{t(`${format}.title`)}</Text>
            <Text variant="caption" className="text-center">
              {t(`${format}.hint`)}
            </Text>
            {format === value && (
              <View className="absolute top-1 right-1">
                <IconCircleCheckFilled size={19} color={colors.primary} />
              </View>
            )}
          </PressableScale>
        ))}
      </View>
    </Section>
  );
}
