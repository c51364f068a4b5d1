declare module "@tabler/icons-react-native/*" {
  import type { Icon } from "@tabler/icons-react-native";

  const IconComponent: Icon;
  export default IconComponent;
}

declare module "@formatjs/intl-pluralrules/locale-data/*";
