import IconCamera from "@tabler/icons-react-native/IconCamera";
import IconPhoto from "@tabler/icons-react-native/IconPhoto";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Menu } from "@/components/ui/menu";
import { useShotImages } from "@/hooks/use-images";
import { useProjectActions } from "@/hooks/use-project-actions";
import { type ImageOrigin, pickImages } from "@/lib/shot-entry/pick-images";

export function AddImageMenu({ shotId, children }: { shotId: string; children: ReactNode }) {
  const { t } = useTranslation("shots");
  const imageCount = useShotImages(shotId).length;
  const { addImages } = useProjectActions();

  async function addImagesFrom(origin: ImageOrigin): Promise<void> {
    await addImages(shotId, await pickImages(origin, imageCount));
  }

  return (
    <Menu
      label={t("image.add")}
      items={[
        {
          id: "library",
          label: t("image.library"),
          icon: IconPhoto,
          systemImage: "photo.on.rectangle",
          onSelect: () => void addImagesFrom("library"),
        },
        {
          id: "camera",
          label: t("image.camera"),
          icon: IconCamera,
          systemImage: "camera",
          onSelect: () => void addImagesFrom("camera"),
        },
      ]}
    >
      {children}
    </Menu>
  );
}
