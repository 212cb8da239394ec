/**
 * Returns the non-empty sections `{ key, data }` of the inbox `pages`: "unread", then "read".
 * An item that was read between two page requests is in both pages, and is listed once.
 */
export function createInboxSections(pages) {
  const itemsById = new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item]));
  const items = [...itemsById.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return [
    { key: 'unread', data: items.filter((item) => !item.readAt) },
    { key: 'read', data: items.filter((item) => item.readAt) },
  ].filter((section) => section.data.length > 0);
}
