const hasParams = (route, params) =>
  Object.entries(params).every(([name, value]) => route.params?.[name] === value);

/**
 * Opens an editor, or returns to it if it is already in the stack. Records link to each other, and
 * of two open editors of one record, the older would save stale values over the newer.
 */
export function openEditor(navigation, routeName, params) {
  const { routes, index: currentIndex } = navigation.getState();
  const openIndex = routes.findIndex(
    (route) => route.name === routeName && hasParams(route, params),
  );
  if (openIndex === -1) navigation.navigate(routeName, params);
  else if (openIndex < currentIndex) navigation.pop(currentIndex - openIndex);
}
