// A letter mask is the set of a text's characters as 32 bits. Characters that share a bit only
// weaken the filter; they never make it reject a match.

export function computeLetterMask(text) {
  let letterMask = 0;
  for (let index = 0; index < text.length; index += 1) {
    letterMask |= 1 << (text.charCodeAt(index) % 32);
  }
  return letterMask;
}

/**
 * Returns the `items` whose `letterMask` lacks at most `limit` letters of `queryMask`. Each missing
 * letter costs one edit, so no other item is within `limit` edits of the query.
 */
export function filterByLetters(items, queryMask, limit) {
  return items.filter(({ letterMask }) => {
    let missingMask = queryMask & ~letterMask;
    // Each iteration clears the lowest set bit.
    for (let count = 0; count < limit; count += 1) missingMask &= missingMask - 1;
    return missingMask === 0;
  });
}
