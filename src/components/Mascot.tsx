import { memo } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

import { buildMascotSvg, type MascotPose } from "@/theme/mascot";

export const Mascot = memo(function Mascot({ pose, size }: { pose: MascotPose; size: number }) {
  return (
    <View aria-hidden>
      <SvgXml xml={buildMascotSvg(pose)} width={size} height={size} />
    </View>
  );
});
