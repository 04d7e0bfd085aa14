import fs from 'node:fs';
import path from 'node:path';

import * as namespaces from './en';

const SOURCE_DIRECTORY = path.resolve(__dirname, '..');
const BLOCK_COMMENT_PATTERN = /\/\*.*?\*\//gs;
// The scope of a `t` that a file receives as an argument.
const ANY_SCOPE = '${scope}';
// Groups: the namespace and the key prefix, both optional.
const SCOPE_PATTERN =
  /(?:useTranslation\(|getFixedT\(null, )(?:'(\w+)')?(?:, (?:\{ keyPrefix: )?'([\w.]+)')?/g;
// Groups: the literal key of t(key), or both keys of t(condition ? key : otherKey).
const CALL_PATTERN =
  /\bt\(\s*(?:[^,;()?`]+ \? )?['`]([^'`]+)['`](?:\s+: ['`]([^'`]+)['`])?\s*[,)]/g;
// Groups: the namespace of useTranslation(namespace), or that of t('namespace:key').
const NAMESPACE_PATTERN = /useTranslation\('(\w+)'|\bt\(['`](\w+):/g;

/** Returns the 'namespace:path' of each string in `resources`. */
function listResourceKeys(resources, prefix) {
  return Object.entries(resources).flatMap(([name, value]) =>
    typeof value === 'string' ? prefix + name : listResourceKeys(value, `${prefix}${name}.`),
  );
}

/** Returns the 'namespace:keyPrefix.' of each `t` that `source` creates, and that of `i18n.t`. */
function listScopes(source) {
  const scopes = [...source.matchAll(SCOPE_PATTERN)].map(([, namespace = 'common', keyPrefix]) =>
    keyPrefix ? `${namespace}:${keyPrefix}.` : `${namespace}:`,
  );
  if (source.includes('i18n.t(')) scopes.push('common:');
  return scopes.length > 0 ? scopes : [ANY_SCOPE];
}

/** A `${…}` placeholder matches any text. A key also matches its plural form and its members. */
function createKeyPattern(qualifiedKey) {
  const parts = qualifiedKey.split(/\$\{.*?\}/).map((part) => part.replaceAll('.', '\\.'));
  return new RegExp(`^${parts.join('.+')}(_other|\\..+)?$`);
}

const RESOURCE_KEYS = Object.entries(namespaces).flatMap(([namespace, resources]) =>
  listResourceKeys(resources, `${namespace}:`),
);

function listMissingKeys(source) {
  const scopes = listScopes(source);
  // i18next also prepends a keyPrefix to a key that names its namespace, and then finds nothing.
  const qualifiedScopes = scopes.every((scope) => scope.endsWith('.')) ? [] : [''];
  const hasResource = (key) =>
    (/^\w+:/.test(key) ? qualifiedScopes : scopes)
      .map((scope) => createKeyPattern(scope + key))
      .some((pattern) => RESOURCE_KEYS.some((resourceKey) => pattern.test(resourceKey)));
  const code = source.replace(BLOCK_COMMENT_PATTERN, '');
  const keys = [...code.matchAll(CALL_PATTERN)].flatMap(([, ...groups]) => groups);
  return keys.filter((key) => key !== undefined && !hasResource(key));
}

/** Returns 'filePath: fault' for each result of `listFaults(source)` in the files of `directory`. */
function scanSourceFiles(directory, listFaults) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((filePath) => filePath.endsWith('.js') && !filePath.endsWith('.test.js'))
    .flatMap((filePath) => {
      const source = fs.readFileSync(path.join(directory, filePath), 'utf8');
      return listFaults(source).map((fault) => `${filePath}: ${fault}`);
    });
}

test('the check reports each form of missing key', () => {
  const source = [
    "const { t } = useTranslation('time', { keyPrefix: 'months' });",
    "t('long.0'); t(`short.${index}`);",
    "t('long.12'); t(`narrow.${index}`); t(isLong ? 'long.1' : 'brief.1'); t('common:close');",
  ].join('\n');
  expect(listMissingKeys(source)).toEqual([
    'long.12',
    'narrow.${index}',
    'brief.1',
    'common:close',
  ]);
});

test('every literal key in the source has an English string', () => {
  expect(scanSourceFiles(SOURCE_DIRECTORY, listMissingKeys)).toEqual([]);
});

test('a shared component reads no namespace of a feature', () => {
  const listFeatureNamespaces = (source) =>
    [...source.matchAll(NAMESPACE_PATTERN)]
      .map((match) => match[1] ?? match[2])
      .filter((namespace) => !['common', 'components'].includes(namespace));
  const componentDirectory = path.join(SOURCE_DIRECTORY, 'components');
  expect(scanSourceFiles(componentDirectory, listFeatureNamespaces)).toEqual([]);
});
