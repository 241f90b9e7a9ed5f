import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import type { EntryType } from '../domain/entry/entry';
import { colors, type ColorName } from '../theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

export const ENTRY_TYPE_ICONS: Record<EntryType, IconName> = {
  spell: 'candle',
  ritual: 'campfire',
  dream: 'weather-night',
  sigil: 'draw',
  tarot: 'cards-outline',
  note: 'feather',
  voice: 'microphone-outline',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative. The control around it carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'accent',
}: IconProps): ReactElement {
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
