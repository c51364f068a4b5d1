import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { FrameCollage } from "@/components/sign-in/frame-collage";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { useIsWide } from "@/hooks/use-is-wide";

const FORM_WIDTH = 440;

/** The collage is above the form on a phone, and beside it in a wide landscape window. */
export function SignInLayout({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const isSplit = useIsWide() && width > height;

  return (
    <View className="bg-background flex-1 flex-row">
      {isSplit && <FrameCollage frameWidth={height * 0.62} className="flex-[1.3]" />}
      <ScrollScreen maxWidth={width} className="justify-center gap-4 px-0 pt-0 pb-4 md:pt-0">
        {!isSplit && <FrameCollage frameWidth={width * 0.56} className="min-h-36 grow" />}
        <View className="w-full gap-5 self-center px-6" style={{ maxWidth: FORM_WIDTH }}>
          {children}
        </View>
      </ScrollScreen>
    </View>
  );
}
