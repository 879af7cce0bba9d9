import { Dimensions } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const RADIUS = { badge: 8, field: 14, card: 16, sheet: 20, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

const NARROW_PHONE_WIDTH = 360;

// Phones are locked to portrait, so the width that decides this does not change.
export const IS_NARROW_PHONE = Dimensions.get('window').width < NARROW_PHONE_WIDTH;

export const GUTTER = IS_NARROW_PHONE ? SPACE.md : SPACE.lg;
