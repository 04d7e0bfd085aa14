import { parseYear } from './parseYear';

test.each([
  ['2500 BC', -2499],
  ['2500bc', -2499],
  ['2500 B.C.', -2499],
  ['BC 2500', -2499],
  ['−2500', -2499],
  ['15,000 bce', -14999],
  ['15.000 BC', -14999],
  ['15\u202f000 BC', -14999],
  ['1 BC', 0],
  ['AD 50', 50],
  ['A.D. 50', 50],
  ['50 CE', 50],
  [' 1054 ', 1054],
  ['CE 50', 50],
  ['c. 2500 BC', -2499],
  ['ca.1450', 1450],
  ['c. AD 900', 900],
  ['about 3200 BC', -3199],
  ['~1100', 1100],
])('%p is the astronomical year %p', (text, year) => {
  expect(parseYear(text)).toEqual({ year });
});

test.each([
  [' ', 'empty'],
  ['0', 'yearZero'],
  ['25.5 BC', 'invalidFormat'],
  ['long ago', 'invalidFormat'],
  ['AD 50 BC', 'conflictingEra'],
  ['-50 AD', 'conflictingEra'],
])('%p is refused as %s', (text, errorCode) => {
  expect(parseYear(text)).toEqual({ errorCode });
});
