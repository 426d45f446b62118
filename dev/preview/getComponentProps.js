/**
 * Returns the props of the components that rendered `element`, up to its parent
 * element. react-native-web drops the props that only a phone acts on, such as
 * `hitSlop`, so they cannot be read from the DOM.
 */
export function getComponentProps(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber$'),
  );
  let props = {};
  let fiber = element[fiberKey]?.return;
  while (fiber && typeof fiber.type !== 'string') {
    props = { ...fiber.memoizedProps, ...props };
    fiber = fiber.return;
  }
  return props;
}
