/** Returns a function that calls `compute` only when an argument differs from the last call's. */
export function memoizeLastCall(compute) {
  let lastArguments = null;
  let lastResult;
  return (...currentArguments) => {
    if (!lastArguments || currentArguments.some((value, index) => value !== lastArguments[index])) {
      lastResult = compute(...currentArguments);
      lastArguments = currentArguments;
    }
    return lastResult;
  };
}
