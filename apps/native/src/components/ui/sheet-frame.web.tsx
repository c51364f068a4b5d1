import { type KeyboardEvent, useEffect, useRef } from "react";

import type { SheetFrameProps } from "@/components/ui/sheet-frame";
import { cn } from "@/utils/cn";

/**
 * A bottom sheet in a narrow window and a centered dialog in a wide one. It is not a Modal,
 * whose portal would stay on top of the screens that are pushed over the sheet.
 */
export function SheetFrame({ label, isFullHeight, onClose, children }: SheetFrameProps) {
  const panelRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (!panelRef.current?.contains(document.activeElement)) panelRef.current?.focus();
  }, []);

  function closeOnEscape({ key, target, currentTarget, nativeEvent }: KeyboardEvent) {
    // React also propagates the events of a menu that the sheet renders in a portal.
    const isInsidePanel = currentTarget.contains(target as Node);
    if (key === "Escape" && isInsidePanel && !nativeEvent.isComposing) onClose();
  }

  const focusGuard = <span tabIndex={0} onFocus={() => panelRef.current?.focus()} />;
  return (
    <div className="fixed inset-0 flex flex-col justify-end pt-10 md:items-center md:justify-center md:p-10">
      <div className="absolute inset-0 bg-black/60" onClick={onClose} />
      {focusGuard}
      <div
        ref={panelRef}
        role="dialog"
        aria-modal
        aria-label={label}
        tabIndex={-1}
        onKeyDownCapture={closeOnEscape}
        className={cn(
          "border-border bg-surface-navigation relative flex min-h-0 w-full flex-col overflow-hidden rounded-t-[28px] border-t outline-none md:max-h-205 md:max-w-130 md:rounded-[20px] md:border md:px-2 md:pb-2",
          isFullHeight && "flex-1",
        )}
      >
        {children}
      </div>
      {focusGuard}
    </div>
  );
}
