import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DetailTextField, FieldError } from "@/components/shot-detail/detail-text-field";
import { OptionSelect } from "@/components/shot-fields/option-select";
import type { OptionSelectProps } from "@/components/shot-fields/option-select-props";
import { useFieldOptions } from "@/components/shot-fields/use-field-options";
import { Text } from "@/components/ui/text";
import { useFieldEditor } from "@/hooks/use-field-editor";
import { usePermissions } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import type { Shot } from "@/lib/api/types";

const VALUE_CLASS = "font-mono text-[15px]";
const MAX_VALUE_FONT_SCALE = 1.15;

function OptionCell<Value extends string>({
  text,
  ...props
}: Omit<OptionSelectProps<Value>, "children"> & { text: string }) {
  const { canEdit } = usePermissions();
  const content = (
    <View className="min-h-14.5 gap-1 py-2.5 pr-1 pl-3">
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}>
        {props.label}
      </Text>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
        className={`${VALUE_CLASS} leading-[22px]`}
      >
        {text}
      </Text>
    </View>
  );
  return canEdit ? (
    <OptionSelect {...props}>{content}</OptionSelect>
  ) : (
    <View className={props.className}>{content}</View>
  );
}

/** Size, movement, focal length and duration, side by side. */
export function CameraFields({ shot }: { shot: Shot }) {
  const { t } = useTranslation(["shots", "film"]);
  const { updateShot } = useProjectActions();
  const options = useFieldOptions();
  const focalLengthEditor = useFieldEditor(shot, "focalLengthMm");
  const durationEditor = useFieldEditor(shot, "durationSec");
  const numberProps = {
    selectTextOnFocus: true,
    enterKeyHint: "done",
    maxFontSizeMultiplier: MAX_VALUE_FONT_SCALE,
    inputClassName: VALUE_CLASS,
  } as const;

  return (
    <View>
      <View className="flex-row">
        <OptionCell
          label={t("column.shotSize")}
          text={t(`film:size.${shot.shotSize}`)}
          value={shot.shotSize}
          options={options.shotSize}
          onChange={(shotSize) => updateShot(shot.id, { shotSize })}
          className="flex-9"
        />
        <OptionCell
          label={t("column.movement")}
          text={t(`film:movement.${shot.movement}`)}
          value={shot.movement}
          options={options.movement}
          onChange={(movement) => updateShot(shot.id, { movement })}
          className="border-border flex-12 border-l"
        />
        <DetailTextField
          {...numberProps}
          editor={focalLengthEditor}
          label={t("column.focalLengthMm")}
          placeholder="mm"
          inputMode="numeric"
          className="border-border flex-7 border-l pr-1"
        />
        <DetailTextField
          {...numberProps}
          editor={durationEditor}
          label={t("column.durationSec")}
          inputMode="decimal"
          className="border-border flex-9 border-l pr-1"
        />
      </View>
      <FieldError editor={focalLengthEditor} />
      <FieldError editor={durationEditor} />
    </View>
  );
}
