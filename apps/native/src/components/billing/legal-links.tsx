import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";

export function LegalLinks() {
  const { t } = useTranslation("billing");
  const links = [
    { label: t("paywall.terms"), url: process.env.EXPO_PUBLIC_TERMS_URL },
    { label: t("paywall.privacy"), url: process.env.EXPO_PUBLIC_PRIVACY_URL },
  ];

  return (
    <View className="flex-row justify-center gap-5">
      {links.map(({ label, url }) =>
        url ? (
          <Pressable
            key={label}
            role="link"
            hitSlop={{ top: 20, bottom: 8, left: 10, right: 10 }}
            className="active:opacity-70"
            onPress={() => openBrowserAsync(url)}
          >
            <Text variant="caption" className="underline">
              {label}
            </Text>
          </Pressable>
        ) : null,
      )}
    </View>
  );
}
