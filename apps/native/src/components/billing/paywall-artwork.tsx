import { Image } from "expo-image";
import { View } from "react-native";

const FRAME_STYLE = { aspectRatio: 16 / 9, borderRadius: 12, borderCurve: "continuous" } as const;
const SIDE_FRAME_STYLE = { ...FRAME_STYLE, position: "absolute", width: "46%", bottom: 8 } as const;

export function PaywallArtwork() {
  return (
    <View aria-hidden className="w-full max-w-96 items-center self-center">
      <Image
        source={require("../../../assets/frames/frame-07.jpg")}
        style={[SIDE_FRAME_STYLE, { left: 0, transform: [{ rotate: "-8deg" }] }]}
      />
      <Image
        source={require("../../../assets/frames/frame-12.jpg")}
        style={[SIDE_FRAME_STYLE, { right: 0, transform: [{ rotate: "8deg" }] }]}
      />
      <View className="bg-surface-navigation w-[72%] rounded-2xl p-1">
        <Image source={require("../../../assets/frames/frame-02.jpg")} style={FRAME_STYLE} />
      </View>
    </View>
  );
}
