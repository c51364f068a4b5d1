import { useState } from "react";
import { Pressable } from "react-native";

import { MenuPopover } from "@/components/ui/menu-popover.web";
import type { MenuItem, MenuProps } from "@/components/ui/menu-types";

export type { MenuItem };

export function Menu({ items, label, style, testID, children }: MenuProps) {
  const [anchorRect, setAnchorRect] = useState<DOMRect | null>(null);

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-haspopup="menu"
        aria-expanded={anchorRect !== null}
        testID={testID}
        style={style}
        className="active:opacity-70"
        onPress={({ currentTarget, target }) =>
          // Keyboard activation reports no currentTarget.
          setAnchorRect(((currentTarget ?? target) as unknown as Element).getBoundingClientRect())
        }
      >
        {children}
      </Pressable>
      {anchorRect && (
        <MenuPopover items={items} anchorRect={anchorRect} onClose={() => setAnchorRect(null)} />
      )}
    </>
  );
}
