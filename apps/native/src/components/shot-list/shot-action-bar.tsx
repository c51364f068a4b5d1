import IconPhotoPlus from "@tabler/icons-react-native/IconPhotoPlus";
import IconRowInsertBottom from "@tabler/icons-react-native/IconRowInsertBottom";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AddImageMenu } from "@/components/shot-fields/add-image-menu";
import { ShotContentText } from "@/components/shot-list/shot-content-text";
import { useShotCommands } from "@/components/shot-list/use-shot-commands";
import { Button } from "@/components/ui/button";
import { IconCircle } from "@/components/ui/icon-button";
import type { MenuItem } from "@/components/ui/menu-types";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { useShotNumber } from "@/hooks/use-shots";
import type { Shot } from "@/lib/api/types";
import { activeRowAtom } from "@/lib/shot-list/active-row";
import { colors } from "@/lib/theme";

function CommandButton({ command }: { command: MenuItem }) {
  const { label, icon: Icon, disabled, destructive, onSelect } = command;
  const enabledColor = destructive ? colors.destructive : colors.foreground;
  const color = disabled ? colors.input : enabledColor;

  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={onSelect}
      className="bg-surface-elevated min-h-14 min-w-11 flex-auto items-center justify-center gap-1 rounded-[10px] px-0.5 md:min-h-11 md:flex-none md:flex-row md:px-2.5"
    >
      {Icon && <Icon size={20} color={color} />}
      <Text
        variant="caption"
        numberOfLines={2}
        maxFontSizeMultiplier={1.1}
        className="text-center font-sans-medium text-[11px] md:text-[13px]"
        style={{ color }}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

type ShotActionBarProps = { shot: Shot; onInsertBelow: (shot: Shot) => void };

/** Acts on the selected row. It leaves the list visible, so a shot can be moved several times. */
export function ShotActionBar({ shot, onInsertBelow }: ShotActionBarProps) {
  const { t } = useTranslation("shots");
  const number = useShotNumber(shot.id);
  const setActiveRow = useSetAtom(activeRowAtom);
  const selectShot = (shotId: string) => setActiveRow({ shotId, state: "selected" });
  const commands = useShotCommands(shot, {
    onDuplicate: selectShot,
    onMove: () => selectShot(shot.id),
    onDelete: () => setActiveRow(null),
  });
  const insertCommand = {
    id: "insert",
    label: t("action.insert"),
    icon: IconRowInsertBottom,
    onSelect: () => onInsertBelow(shot),
  };

  return (
    <View
      role="toolbar"
      aria-label={t("action.menu", { number })}
      className="border-border bg-card border-t px-2.5 pb-2.5 xl:flex-row-reverse xl:items-center xl:gap-4 xl:px-6 xl:py-1"
    >
      <View className="min-h-12 flex-row items-center gap-2 px-1.5 xl:flex-1">
        <Text variant="mono" className="font-mono-semibold text-primary">
          {number}
        </Text>
        <ShotContentText shot={shot} />
        <AddImageMenu shotId={shot.id}>
          <View className="size-11 items-center justify-center">
            <IconCircle icon={IconPhotoPlus} />
          </View>
        </AddImageMenu>
        <Button
          variant="ghost"
          size="sm"
          label={t("done")}
          className="min-w-11"
          onPress={() => setActiveRow(null)}
        />
      </View>
      <View className="flex-row gap-1">
        {[insertCommand, ...commands].map((command) => (
          <CommandButton key={command.id} command={command} />
        ))}
      </View>
    </View>
  );
}
