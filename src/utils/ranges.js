/** Returns `computeSample(value)` at both ends and every boundary of `segmentCount` segments. */
export function sampleRange(start, end, segmentCount, computeSample) {
  const samples = [];
  for (let index = 0; index <= segmentCount; index += 1) {
    samples.push(computeSample(start + ((end - start) * index) / segmentCount));
  }
  return samples;
}

/** Returns the integers from `first` to `last`, inclusive. */
export function listIntegers(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
