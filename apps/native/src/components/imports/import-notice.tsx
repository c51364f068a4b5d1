import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { useIsOnline } from "@/hooks/use-connection";
import { getErrorKey } from "@/lib/error-messages";
import { getImportErrorKey } from "@/lib/imports/import-api";

/** Says why an import cannot continue: the device is offline, or the last request had `error`. */
export function ImportNotice({ error }: { error: Error | null }) {
  const { t } = useTranslation(["imports", "errors"]);
  const isOnline = useIsOnline();

  if (!isOnline) return <Notice icon={IconCloudOff} message={t("offline")} />;
  if (!error) return null;
  const importErrorKey = getImportErrorKey(error);
  const message = importErrorKey ? t(`error.${importErrorKey}`) : t(`errors:${getErrorKey(error)}`);
  return <Notice variant="error" message={message} />;
}
