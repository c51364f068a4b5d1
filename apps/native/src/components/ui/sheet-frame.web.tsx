import { useIsFocused } from "expo-router";
import { Modal, View } from "react-native";

import type { SheetFrameProps } from "@/components/ui/sheet-frame";
import { cn } from "@/utils/cn";

/** A bottom sheet in a narrow window and a centered dialog in a wide one. */
export function SheetFrame({ label, isFullHeight, onClose, children }: SheetFrameProps) {
  // A Modal is a portal, so it would stay on top of the screens that are pushed over it.
  if (!useIsFocused()) return <View className="hidden">{children}</View>;

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View className="flex-1 justify-end pt-10 md:items-center md:justify-center md:p-10">
        <div className="absolute inset-0 bg-black/60" onClick={onClose} />
        <View
          className={cn(
            "border-border bg-surface-navigation w-full shrink overflow-hidden rounded-t-[28px] border-t md:max-h-205 md:max-w-130 md:rounded-[20px] md:border md:px-2 md:pb-2",
            isFullHeight && "flex-1",
          )}
        >
          {children}
        </View>
      </View>
    </Modal>
  );
}
