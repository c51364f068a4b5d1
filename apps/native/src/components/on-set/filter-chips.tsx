import { FlashList } from "@shopify/flash-list";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";
import type { FilterOption } from "@/hooks/use-run-filter-options";
import { cn } from "@/utils/cn";
import { haptics } from "@/utils/haptics";

interface FilterChipsProps {
  label: string;
  options: readonly FilterOption[];
  selectedId: string | null;
  onSelect: (id: string | null) => void;
}

export function FilterChips({ label, options, selectedId, onSelect }: FilterChipsProps) {
  if (options.length < 2) return null;

  function selectOption(id: string | null) {
    if (id === selectedId) return;
    haptics.selection();
    onSelect(id);
  }

  return (
    <View role="radiogroup" aria-label={label} className="h-11">
      <FlashList
        horizontal
        data={options}
        keyExtractor={(option) => option.id ?? "all"}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: 13 }}
        renderItem={({ item }) => (
          <Pressable
            role="radio"
            aria-checked={item.id === selectedId}
            className="h-11 px-[3px] py-1 active:opacity-70"
            onPress={() => selectOption(item.id)}
          >
            <View
              className={cn(
                "max-w-60 flex-1 justify-center rounded-[10px] px-3",
                item.id === selectedId ? "bg-primary" : "bg-surface-elevated",
              )}
            >
              <Text
                numberOfLines={1}
                className={cn("font-sans-medium", item.id === selectedId && "text-on-primary")}
              >
                {item.label}
              </Text>
            </View>
          </Pressable>
        )}
      />
    </View>
  );
}
