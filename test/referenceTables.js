import fs from 'node:fs';
import path from 'node:path';

function parseCell(text) {
  if (text === '') {
    return null;
  }
  return Number.isNaN(Number(text)) ? text : Number(text);
}

/** Reads test/reference/<name>.csv as objects keyed by column name. An empty cell is null. */
export function readReferenceTable(name) {
  const text = fs.readFileSync(path.join(__dirname, 'reference', `${name}.csv`), 'utf8');
  const [columnNames, ...rows] = text
    .trim()
    .split('\n')
    .map((line) => line.split(','));
  return rows.map((cells) =>
    Object.fromEntries(cells.map((cell, index) => [columnNames[index], parseCell(cell)])),
  );
}
