/** Returns the query parameter `name`, or null, and removes it so that a reload does not repeat it. */
export function consumeQueryParameter(name) {
  const url = new URL(window.location.href);
  const value = url.searchParams.get(name);
  if (value !== null) {
    url.searchParams.delete(name);
    window.history.replaceState(window.history.state, '', url);
  }
  return value;
}
