const ICON_BY_CATEGORY_KEY = new Map([
  ['security', 'shield-checkmark-outline'],
  ['cleaning', 'sparkles-outline'],
  ['elevator', 'swap-vertical-outline'],
  ['electricity', 'flash-outline'],
  ['water', 'water-outline'],
  ['garden', 'leaf-outline'],
  ['pool', 'help-buoy-outline'],
  ['repairs', 'build-outline'],
  ['major_works', 'hammer-outline'],
  ['insurance', 'umbrella-outline'],
  ['management', 'briefcase-outline'],
  ['administration_fees', 'document-text-outline'],
]);

export function getCategoryIcon(categoryKey) {
  return ICON_BY_CATEGORY_KEY.get(categoryKey) ?? 'pricetag-outline';
}
