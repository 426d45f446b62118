/** Returns `text` as a quoted string of the ContentDirectory search grammar. */
function quoteSearchValue(text) {
  return `"${text.replace(/[\\"]/g, '\\$&')}"`;
}

/**
 * Builds one comparison, such as `dc:title contains "text"`.
 *
 * @param {'='|'contains'|'derivedfrom'} operator
 */
export function buildCondition(property, operator, text) {
  return `${property} ${operator} ${quoteSearchValue(text)}`;
}

export function joinWithAnd(conditions) {
  return conditions.join(' and ');
}

export function joinWithOr(conditions) {
  return conditions.length > 1 ? `(${conditions.join(' or ')})` : conditions[0];
}

/** Returns whether search or sort `capabilities` cover `property`. */
export function hasCapability(capabilities, property) {
  return capabilities.includes('*') || capabilities.includes(property);
}
