import { View } from "react-native";

import { getTint, layout, sizes, useColors } from "@/theme";

import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  color?: string;
  size?: number;
}

export function IconTile({ icon, color, size = sizes.tile }: IconTileProps) {
  const colors = useColors();
  const iconColor = color ?? colors.brand.text;
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[layout.centered, shape, { backgroundColor: getTint(iconColor) }]}>
      <Icon name={icon} size={size * 0.55} color={iconColor} />
    </View>
  );
}
