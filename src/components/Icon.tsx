import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import { colors } from '../styles';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = colors.textSecondary,
}: IconProps) {
  return (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
  );
}
