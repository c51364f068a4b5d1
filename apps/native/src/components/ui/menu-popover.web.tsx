import IconCheck from "@tabler/icons-react-native/IconCheck";
import type { KeyboardEvent } from "react";
import { Modal, useWindowDimensions } from "react-native";

import type { MenuItem } from "@/components/ui/menu-types";
import { Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

const MENU_WIDTH = 240;
const MARGIN = 8;

/** Opens toward the larger side of the window and stays inside it. */
function getPlacement(anchor: DOMRect, window: { width: number; height: number }) {
  const preferredLeft = anchor.left < window.width / 2 ? anchor.left : anchor.right - MENU_WIDTH;
  const left = Math.max(MARGIN, Math.min(preferredLeft, window.width - MENU_WIDTH - MARGIN));
  const spaceBelow = window.height - anchor.bottom;
  return spaceBelow >= anchor.top
    ? { left, top: anchor.bottom + 4, maxHeight: spaceBelow - 2 * MARGIN }
    : { left, bottom: window.height - anchor.top + 4, maxHeight: anchor.top - 2 * MARGIN };
}

function moveFocus(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== "ArrowDown" && event.key !== "ArrowUp") return;
  event.preventDefault();
  const buttons = Array.from(event.currentTarget.querySelectorAll<HTMLElement>("button:enabled"));
  const focusedIndex = buttons.indexOf(event.target as HTMLElement);
  buttons.at((focusedIndex + (event.key === "ArrowDown" ? 1 : -1)) % buttons.length)?.focus();
}

type MenuPopoverProps = { items: readonly MenuItem[]; anchorRect: DOMRect; onClose: () => void };

export function MenuPopover({ items, anchorRect, onClose }: MenuPopoverProps) {
  const placement = getPlacement(anchorRect, useWindowDimensions());

  return (
    <Modal transparent onRequestClose={onClose}>
      <div className="absolute inset-0" onClick={onClose} />
      <div
        role="menu"
        className="border-border bg-surface-elevated absolute overflow-y-auto rounded-xl border p-1 shadow-2xl"
        style={{ width: MENU_WIDTH, ...placement }}
        onKeyDown={moveFocus}
      >
        {items.map(({ icon: Icon, ...item }) => (
          <button
            key={item.id}
            type="button"
            role="menuitem"
            aria-current={item.selected}
            disabled={item.disabled}
            className="enabled:hover:bg-selected focus-visible:bg-selected flex min-h-11 w-full items-center gap-3 rounded-lg px-3 text-left outline-none enabled:cursor-pointer disabled:opacity-50"
            onClick={() => {
              onClose();
              item.onSelect();
            }}
          >
            {Icon && (
              <Icon size={18} color={item.destructive ? colors.destructive : colors.muted} />
            )}
            <Text
              numberOfLines={2}
              className={cn("flex-1", item.destructive && "text-destructive")}
            >
              {item.label}
            </Text>
            {item.selected && <IconCheck size={18} color={colors.primary} />}
          </button>
        ))}
      </div>
    </Modal>
  );
}
