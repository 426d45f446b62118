/* eslint-env browser */

/**
 * Describes each visible control that has no name, or whose target, with its
 * `hitSlop`, is under 48 points. It runs in the page, through `evaluate`.
 */
export function findInaccessibleControls({ getComponentProps }) {
  const MIN_TARGET_SIZE = 48;
  const ROLES = [
    'button',
    'checkbox',
    'link',
    'radio',
    'slider',
    'switch',
    'tab',
  ];
  const selector = ROLES.map(role => `[role="${role}"]`)
    .concat('input')
    .join();

  function getTargetSize(element) {
    const hitSlop = getComponentProps(element).hitSlop ?? 0;
    const getSlop = side =>
      typeof hitSlop === 'number' ? hitSlop : (hitSlop[side] ?? 0);
    return {
      width: element.offsetWidth + getSlop('left') + getSlop('right'),
      height: element.offsetHeight + getSlop('top') + getSlop('bottom'),
    };
  }

  function describeProblem(element) {
    const name = element.ariaLabel || element.textContent.trim();
    const { width, height } = getTargetSize(element);
    if (!name) {
      return `no name on ${element.outerHTML.slice(0, 120)}`;
    }
    const isTooSmall = Math.min(width, height) < MIN_TARGET_SIZE;
    return isTooSmall ? `"${name}" is ${width} by ${height}` : null;
  }

  return Array.from(document.querySelectorAll(selector))
    .filter(element => !element.closest('[aria-hidden="true"]'))
    .map(describeProblem)
    .filter(Boolean);
}
