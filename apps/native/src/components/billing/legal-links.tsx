import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";

export function LegalLinks() {
  const { t } = useTranslation("billing");
  const links = [
    { label: t("paywall.terms"), url: process.env.EXPO_PUBLIC_TERMS_URL },
    { label: t("paywall.privacy"), url: process.env.EXPO_PUBLIC_PRIVACY_URL },
  ].flatMap(({ label, url }) => (url ? { label, url } : []));

  if (links.length === 0) return null;
  return (
    <View className="-mt-4 -mb-2 flex-row justify-center">
      {links.map(({ label, url }) => (
        <Pressable
          key={label}
          role="link"
          className="min-h-11 justify-center px-2.5 active:opacity-70"
          onPress={() => openBrowserAsync(url)}
        >
          <Text variant="caption" className="underline">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
