import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { MentionOption } from "@/components/comments/mention-option";
import { Text } from "@/components/ui/text";
import type { Membership } from "@/lib/api/types";
import type { MemberMatch } from "@/lib/comments/mention-query";

type MentionPickerProps = {
  matches: MemberMatch<Membership>[];
  activeIndex: number;
  onPick: (member: Membership) => void;
};

export function MentionPicker({ matches, activeIndex, onPick }: MentionPickerProps) {
  const { t } = useTranslation("comments");
  const listRef = useRef<FlatList<MemberMatch<Membership>>>(null);
  const names = matches.map(({ member }) => member.displayName);
  const hasActiveMatch = activeIndex < matches.length;

  useEffect(() => {
    if (hasActiveMatch) {
      listRef.current?.scrollToIndex({ index: activeIndex, viewPosition: 0.5, animated: false });
    }
  }, [activeIndex, hasActiveMatch]);

  return (
    <View
      testID="mention-picker"
      className="border-selected bg-surface-elevated mx-2.5 mb-2 max-h-60 shrink overflow-hidden rounded-[14px] border"
      style={{ borderCurve: "continuous" }}
    >
      <Text variant="label" role="heading" aria-live="polite" className="px-3 pt-2.5 pb-1">
        {t("composer.mention")}
      </Text>
      <FlatList
        ref={listRef}
        data={matches}
        extraData={activeIndex}
        keyExtractor={({ member }) => member.userId}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="p-1"
        ListEmptyComponent={<Text className="text-muted px-2 pb-2">{t("picker.noMembers")}</Text>}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
        }
        renderItem={({ item, index }) => (
          <MentionOption
            {...item}
            isActive={index === activeIndex}
            isNameShared={names.filter((name) => name === item.member.displayName).length > 1}
            onPress={() => onPick(item.member)}
          />
        )}
      />
    </View>
  );
}
