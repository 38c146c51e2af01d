// Every order ends on the id, so that all devices show the same one.

/** Orders by code unit, which is chronological for dates and for UTC timestamps. */
export function compareStrings(left, right) {
  return Number(left > right) - Number(left < right);
}

export function compareByCreation(left, right) {
  return compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id);
}

export function compareNewestFirst(left, right) {
  return compareStrings(right.date, left.date) || compareByCreation(right, left);
}

export function compareByPosition(left, right) {
  return left.position - right.position || compareByCreation(left, right);
}
