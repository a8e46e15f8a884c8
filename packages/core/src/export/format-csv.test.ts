import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { formatCsv } from './format-csv';

function formatValue(value: unknown, columnName = 'note') {
  return Papa.parse<string[]>(formatCsv([{ id: 'a', [columnName]: value }])).data[1]?.[1];
}

it.each(['=1+1', '+44 20', '-x', '@cmd', '\tx', '=A1\n=A2', '1/2', '20-41', '007', '1e5', 'TRUE'])(
  'keeps the text %j from being evaluated or converted',
  (text) => {
    expect(formatValue(text)).toBe(`'${text}`);
  },
);

it.each([
  ['a "quoted", note', 'a "quoted", note'],
  ['500 mg', '500 mg'],
  ['2026-03-14', '2026-03-14'],
  [-480, '-480'],
  [true, 'true'],
  [null, ''],
  [['morning'], '["morning"]'],
])('writes %j as %j', (value, cell) => {
  expect(formatValue(value)).toBe(cell);
});

it('writes an instant in ISO 8601', () => {
  expect(formatValue(0, 'loggedAt')).toBe('1970-01-01T00:00:00.000Z');
});
