import IconCloud from "@tabler/icons-react-native/IconCloud";
import IconCloudFog from "@tabler/icons-react-native/IconCloudFog";
import IconCloudRain from "@tabler/icons-react-native/IconCloudRain";
import IconCloudSnow from "@tabler/icons-react-native/IconCloudSnow";
import IconCloudStorm from "@tabler/icons-react-native/IconCloudStorm";
import IconSun from "@tabler/icons-react-native/IconSun";
import IconTemperature from "@tabler/icons-react-native/IconTemperature";
import IconWind from "@tabler/icons-react-native/IconWind";

import type { IconComponent } from "@/components/ui/icon";
import type { Weather } from "@/lib/call-sheets/conditions";
import { isWeatherCode, type WeatherCode } from "@/lib/call-sheets/format";

const WEATHER_ICONS: Record<WeatherCode, IconComponent> = {
  clear: IconSun,
  partly_cloudy: IconCloud,
  overcast: IconCloud,
  fog: IconCloudFog,
  showers: IconCloudRain,
  rain: IconCloudRain,
  thunderstorm: IconCloudStorm,
  snow: IconCloudSnow,
  windy: IconWind,
};

export function getWeatherIcon({ weatherSummary }: Weather): IconComponent {
  return isWeatherCode(weatherSummary) ? WEATHER_ICONS[weatherSummary] : IconTemperature;
}
