import IconX from "@tabler/icons-react-native/IconX";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { SheetFrame } from "@/components/ui/sheet-frame";
import { Text } from "@/components/ui/text";
import { useGoBack } from "@/hooks/use-go-back";
import { cn } from "@/utils/cn";

type SheetScreenProps = {
  title: string;
  /** Replaces the visible title. `title` remains the accessibility label. */
  headerLeft?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a list or a map that fills the sheet. */
  scrollable?: boolean;
  className?: string;
  children: ReactNode;
};

/** The body of a route that its layout presents as a sheet. */
export function SheetScreen({
  title,
  headerLeft,
  footer,
  scrollable = true,
  className,
  children,
}: SheetScreenProps) {
  const { t } = useTranslation("common");
  const goBack = useGoBack();

  return (
    <SheetFrame label={title} isFullHeight={!scrollable} onClose={goBack}>
      <View className="flex-row items-center justify-between gap-3 pt-4 pr-3 pb-2 pl-4">
        {headerLeft ?? (
          <Text variant="title" role="heading" numberOfLines={2} className="flex-1">
            {title}
          </Text>
        )}
        <IconButton icon={IconX} label={t("close")} onPress={goBack} />
      </View>
      {scrollable ? (
        <ScrollView
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={cn("gap-5 px-4 pt-1 pb-4", className)}
        >
          {children}
        </ScrollView>
      ) : (
        <View className={cn("flex-1", className)}>{children}</View>
      )}
      {footer ? <View className="gap-2 px-4 pt-2 pb-4">{footer}</View> : null}
    </SheetFrame>
  );
}
