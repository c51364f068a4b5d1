import { useImperativeHandle, useState } from "react";
import { Pressable, Text, View } from "react-native";

/** Stands in for the native menu: a press on the trigger lists the actions, with the role "menuitem". */
export function MenuView({ ref, actions, onPressAction, children, testID }) {
  const [isOpen, setIsOpen] = useState(false);
  useImperativeHandle(ref, () => ({ show: () => setIsOpen(true) }));
  return (
    <View>
      <Pressable accessible={false} testID={testID} onPress={() => setIsOpen(true)}>
        {children}
      </Pressable>
      {isOpen &&
        actions.map(({ id, title, state, attributes }) => (
          <Pressable
            key={id}
            role="menuitem"
            aria-selected={state === "on"}
            disabled={attributes?.disabled}
            onPress={() => {
              setIsOpen(false);
              onPressAction?.({ nativeEvent: { event: id ?? title } });
            }}
          >
            <Text>{title}</Text>
          </Pressable>
        ))}
    </View>
  );
}
