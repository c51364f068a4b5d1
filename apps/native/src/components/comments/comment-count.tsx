import IconMessageCircle from "@tabler/icons-react-native/IconMessageCircle";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useCommentCount } from "@/hooks/use-comments";
import { colors } from "@/lib/theme";

export function CommentCount({ shotId }: { shotId: string }) {
  const count = useCommentCount(shotId);
  return count > 0 && <CountLabel count={count} />;
}

function CountLabel({ count }: { count: number }) {
  const { t } = useTranslation("comments");

  return (
    <View
      accessible
      role="img"
      aria-label={t("count", { count })}
      className="flex-row items-center gap-0.5"
    >
      <IconMessageCircle size={13} color={colors.muted} />
      <Text variant="mono" className="text-muted">
        {count}
      </Text>
    </View>
  );
}
