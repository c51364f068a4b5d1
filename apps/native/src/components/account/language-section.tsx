import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { setLanguagePreference } from "@/lib/account/profile";
import type { User } from "@/lib/api/types";
import { haptics } from "@/utils/haptics";

const PREFERENCES = ["system", "zh-Hans", "zh-Hant", "en"] as const;
// Never translated, so that a reader finds their language whichever one is active.
const LANGUAGE_NAMES = { "zh-Hans": "简体中文", "zh-Hant": "繁體中文", en: "English" };

export function LanguageSection({ user }: { user: User }) {
  const { t } = useTranslation("account");

  return (
    <Section title={t("language.title")}>
      <Card divided role="radiogroup" aria-label={t("language.title")}>
        {PREFERENCES.map((preference) => (
          <ListRow
            key={preference}
            title={preference === "system" ? t("language.system") : LANGUAGE_NAMES[preference]}
            selected={preference === user.locale}
            onPress={() => {
              haptics.selection();
              setLanguagePreference(preference);
            }}
          />
        ))}
      </Card>
    </Section>
  );
}
