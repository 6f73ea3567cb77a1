import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons";

import { sizes, useColors } from "@/theme";

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = sizes.icon, color }: IconProps) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.secondaryText} />;
}
