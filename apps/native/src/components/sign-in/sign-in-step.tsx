import type { ReactNode } from "react";
import { View } from "react-native";

import type { VerticalEdge } from "@/components/ui/screen";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Text } from "@/components/ui/text";

type SignInStepProps = {
  title: string;
  message: string;
  illustration?: ReactNode;
  edges?: VerticalEdge[];
  children: ReactNode;
};

/** The layout of the steps that follow the e-mail form. */
export function SignInStep({ title, message, illustration, edges, children }: SignInStepProps) {
  return (
    <ScrollScreen
      maxWidth={440}
      edges={edges}
      className="gap-6 px-6 pt-4 md:justify-center md:pb-40"
    >
      {illustration}
      <View className="gap-2">
        <Text variant="largeTitle" role="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text className="text-muted">{message}</Text>
      </View>
      {children}
    </ScrollScreen>
  );
}
