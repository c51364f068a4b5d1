import IconArrowLeft from "@tabler/icons-react-native/IconArrowLeft";
import IconArrowRight from "@tabler/icons-react-native/IconArrowRight";
import IconStar from "@tabler/icons-react-native/IconStar";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { useTranslation } from "react-i18next";

import { MenuButton } from "@/components/ui/menu-button";
import type { MenuItem } from "@/components/ui/menu-types";
import { useProjectActions } from "@/hooks/use-project-actions";
import { confirm } from "@/lib/confirm";
import { getStepAnchor } from "@/lib/shot-list/move-target";

type ImageMenuProps = {
  /** The images that can be reordered, which excludes those not uploaded yet. */
  orderedIds: string[];
  imageId: string;
  onMove: (imageId: string) => void;
};

export function ImageMenu({ orderedIds, imageId, onMove }: ImageMenuProps) {
  const { t } = useTranslation("shots");
  const { moveRow, removeImage } = useProjectActions();

  function getMoveProps(
    afterId: string | null | undefined,
  ): Pick<MenuItem, "disabled" | "onSelect"> {
    return {
      disabled: afterId === undefined || !orderedIds.includes(imageId),
      onSelect: () => {
        moveRow("images", imageId, afterId ?? null);
        onMove(imageId);
      },
    };
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("image.removeTitle"),
      message: t("image.removeMessage"),
      confirmLabel: t("image.remove"),
      destructive: true,
    });
    if (isConfirmed) removeImage(imageId);
  }

  return (
    <MenuButton
      label={t("image.menu")}
      items={[
        {
          id: "cover",
          label: t("image.makeCover"),
          icon: IconStar,
          systemImage: "star",
          ...getMoveProps(imageId === orderedIds[0] ? undefined : null),
        },
        {
          id: "earlier",
          label: t("image.moveEarlier"),
          icon: IconArrowLeft,
          systemImage: "arrow.left",
          ...getMoveProps(getStepAnchor(orderedIds, imageId, -1)),
        },
        {
          id: "later",
          label: t("image.moveLater"),
          icon: IconArrowRight,
          systemImage: "arrow.right",
          ...getMoveProps(getStepAnchor(orderedIds, imageId, 1)),
        },
        {
          id: "remove",
          label: t("image.remove"),
          icon: IconTrash,
          systemImage: "trash",
          destructive: true,
          onSelect: () => void confirmRemoval(),
        },
      ]}
    />
  );
}
