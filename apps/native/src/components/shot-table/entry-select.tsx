import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";
import { View } from "react-native";

import { OptionSelect } from "@/components/shot-fields/option-select";
import type { OptionSelectProps } from "@/components/shot-fields/option-select-props";
import { MAX_COLUMN_FONT_SCALE } from "@/components/shot-table/column-classes";
import { Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";

type EntrySelectProps<Value> = Omit<OptionSelectProps<Value>, "children" | "className"> & {
  text: string;
};

export function EntrySelect<Value extends string>({ text, ...props }: EntrySelectProps<Value>) {
  return (
    <OptionSelect {...props} className="mx-0.5 rounded-[10px]">
      <View className="border-input bg-background h-11 flex-row items-center rounded-[10px] border pl-1.5 xl:pr-1 xl:pl-2">
        <Text
          variant="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          className="text-foreground flex-1"
        >
          {text}
        </Text>
        <View className="hidden xl:flex">
          <IconChevronDown size={14} color={colors.muted} />
        </View>
      </View>
    </OptionSelect>
  );
}
