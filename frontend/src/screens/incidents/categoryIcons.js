export const ICON_BY_CATEGORY = {
  plumbing: 'water-outline',
  electricity: 'flash-outline',
  elevator: 'swap-vertical-outline',
  cleaning: 'sparkles-outline',
  security: 'shield-checkmark-outline',
  common_areas: 'business-outline',
  other: 'ellipsis-horizontal',
  unknown: 'construct-outline',
};
