import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import IconPhoto from "@tabler/icons-react-native/IconPhoto";
import IconShare2 from "@tabler/icons-react-native/IconShare2";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { shareFile } from "@/lib/documents/share-file";
import type { LongImageFile } from "@/lib/exports/run-export";
import { colors } from "@/lib/theme";
import { toast } from "@/lib/toast";

/** The share sheet takes one file, so each part has its own row. */
export function LongImageParts({ files }: { files: LongImageFile[] }) {
  const { t } = useTranslation(["exports", "film"]);
  const [sharedFiles, setSharedFiles] = useState<LongImageFile[]>([]);

  const sharePart = (file: LongImageFile): Promise<void> =>
    shareFile(file).then(
      () => setSharedFiles((previousFiles) => [...previousFiles, file]),
      () => toast.error(t("failed")),
    );

  const formatShotRange = ({
    firstShotNumber: first,
    lastShotNumber: last,
  }: LongImageFile): string =>
    first === last ? t("film:shotTitle", { number: first }) : t("partShots", { first, last });

  return (
    <>
      <Text className="text-muted">{t("partsHint", { count: files.length })}</Text>
      <Card divided>
        {files.map((file, index) => (
          <ListRow
            key={file.fileName}
            icon={IconPhoto}
            title={t("partTitle", { number: index + 1, total: files.length })}
            subtitle={formatShotRange(file)}
            trailing={
              sharedFiles.includes(file) ? (
                <IconCircleCheck size={20} color={colors.status.shot} />
              ) : (
                <IconShare2 size={20} color={colors.primary} />
              )
            }
            onPress={() => sharePart(file)}
          />
        ))}
      </Card>
    </>
  );
}
