import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** A decorative icon. Screen readers skip it, so its control needs a label. */
export function Icon({ name, color, size = 24 }: IconProps): ReactNode {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
}
