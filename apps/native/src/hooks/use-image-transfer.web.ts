import { type RefObject, useEffect, useEffectEvent, useState } from "react";
import type { ViewInstance } from "react-native";

import { i18n } from "@/lib/i18n";
import type { PickedImage } from "@/lib/shot-entry/pick-images";
import { toast } from "@/lib/toast";

function getImages(files: FileList): PickedImage[] {
  const imageFiles = [...files].filter((file) => file.type.startsWith("image/"));
  if (imageFiles.length < files.length) toast.error(i18n.t("image.unreadable", { ns: "shots" }));
  return imageFiles.map((file) => ({ uri: URL.createObjectURL(file) }));
}

/**
 * Calls `onImages` with the image files that are dropped on the target or pasted while the focus is
 * inside `pasteScope`. Returns whether a file is being dragged over it. An undefined `onImages` disables both.
 */
export function useImageTransfer(
  targetRef: RefObject<ViewInstance | null>,
  onImages: ((images: PickedImage[]) => void) | undefined,
  { pasteScope = "target" }: { pasteScope?: "target" | "page" } = {},
): boolean {
  const [isDragOver, setIsDragOver] = useState(false);
  const isEnabled = onImages !== undefined;

  const receiveFiles = useEffectEvent((event: Event, files: FileList | undefined) => {
    setIsDragOver(false);
    if (!files?.length) return;
    event.preventDefault();
    onImages?.(getImages(files));
  });

  useEffect(() => {
    const target = targetRef.current as unknown as HTMLElement | null;
    if (!target || !isEnabled) return;
    const controller = new AbortController();
    const options = { signal: controller.signal };

    function handleDragOver(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes("Files")) return;
      event.preventDefault();
      setIsDragOver(true);
    }

    function handlePaste(event: ClipboardEvent): void {
      // A spreadsheet copies its cells both as text and as a picture.
      if (event.clipboardData?.types.includes("text/plain")) return;
      const isInScope =
        pasteScope === "page"
          ? target?.checkVisibility()
          : target?.contains(document.activeElement);
      if (isInScope) receiveFiles(event, event.clipboardData?.files);
    }

    target.addEventListener("dragover", handleDragOver, options);
    target.addEventListener("dragleave", () => setIsDragOver(false), options);
    target.addEventListener(
      "drop",
      (event) => receiveFiles(event, event.dataTransfer?.files),
      options,
    );
    // Outside a text input, the paste event targets the body.
    document.addEventListener("paste", handlePaste, options);
    return () => controller.abort();
  }, [targetRef, isEnabled, pasteScope]);

  return isDragOver;
}
