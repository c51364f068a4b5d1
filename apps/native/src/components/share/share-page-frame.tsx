import IconEye from "@tabler/icons-react-native/IconEye";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Logo } from "@/components/ui/logo";
import { Screen } from "@/components/ui/screen";

export function PageColumn({ children }: { children: ReactNode }) {
  return <View className="w-full max-w-332 self-center">{children}</View>;
}

export function SharePageFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation("share");

  return (
    <Screen edges={["top", "bottom"]}>
      <View className="border-b border-border">
        <PageColumn>
          <View className="min-h-14 flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-3.5">
            <Logo size={26} />
            <Badge icon={IconEye} label={t("page.readOnly")} />
          </View>
        </PageColumn>
      </View>
      {children}
    </Screen>
  );
}
