import fs from 'node:fs';
import path from 'node:path';

test.each(['index.js', 'dev/index.js'])('%s imports the polyfills first', (entryPath) => {
  const source = fs.readFileSync(path.join(__dirname, '..', entryPath), 'utf8');
  expect(source.match(/^import .*$/m)[0]).toMatch(/\/src\/polyfills';$/);
});
