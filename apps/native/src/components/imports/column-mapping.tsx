import IconSelector from "@tabler/icons-react-native/IconSelector";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Menu } from "@/components/ui/menu";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { ImportField, ImportPreview } from "@/lib/imports/import-api";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

const FIELD_LABEL_KEYS = {
  content: "film:field.content",
  shotSize: "film:field.shotSize",
  movement: "film:field.movement",
  focalLength: "film:field.focalLength",
  dialogue: "film:field.dialogue",
  duration: "film:field.duration",
  number: "film:field.number",
  scene: "film:field.scene",
  sceneName: "exports:column.sceneName",
  location: "exports:column.location",
  timeOfDay: "exports:column.timeOfDay",
  status: "film:field.status",
  takes: "film:field.takes",
  notes: "film:field.notes",
  labeledNotes: "imports:labeledNotes",
  skip: "imports:skip",
} as const satisfies Record<ImportField, string>;

const FIELDS = Object.keys(FIELD_LABEL_KEYS) as ImportField[];

type ColumnMappingProps = {
  columns: ImportPreview["columns"];
  disabled: boolean;
  onChangeField: (columnIndex: number, field: ImportField) => void;
};

export function ColumnMapping({ columns, disabled, onChangeField }: ColumnMappingProps) {
  const { t } = useTranslation(["imports", "film", "exports"]);

  return (
    <Section title={t("columns")}>
      <Card divided>
        {columns.map(({ header, field, sample }, index) => {
          const name = header || t("columnName", { number: index + 1 });
          const isUnmapped = field === "labeledNotes" || field === "skip";
          return (
            sample !== "" && (
              <Menu
                isStretched
                key={index}
                label={`${name}: ${t(FIELD_LABEL_KEYS[field])}`}
                items={FIELDS.map((option) => ({
                  id: option,
                  label: t(FIELD_LABEL_KEYS[option]),
                  selected: option === field,
                  disabled,
                  onSelect: () => onChangeField(index, option),
                }))}
              >
                <View className="min-h-13 flex-row items-center gap-2 px-3.5 py-1.5">
                  <View className="flex-1">
                    <Text numberOfLines={1} className="font-sans-medium">
                      {name}
                    </Text>
                    <Text variant="caption" numberOfLines={1}>
                      {sample}
                    </Text>
                  </View>
                  <Text
                    variant="secondary"
                    className={cn(
                      "font-sans-semibold max-w-1/2 text-right",
                      !isUnmapped && "text-primary",
                    )}
                  >
                    {t(FIELD_LABEL_KEYS[field])}
                  </Text>
                  <IconSelector size={16} color={colors.muted} />
                </View>
              </Menu>
            )
          );
        })}
      </Card>
    </Section>
  );
}
