import { memo } from 'react';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { Palette, Size } from '../../../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
}

function IconView({
  name,
  size = Size.icon,
  colour = Palette.quietInk,
}: IconProps) {
  return (
    <MaterialDesignIcons name={name} size={size} color={colour} aria-hidden />
  );
}

/** Always decoration: the control around it carries the name. */
export const Icon = memo(IconView);
