import { groupBleedingDays, readImportFile, type DateOrder } from '@pcos/core';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { createMemoryFile } from '../storage/memory-data-files';

const today = '2026-06-15';
const EXPECTED_RANGES = ['2026-01-03/2026-01-07', '2026-02-14/2026-02-18'];

function readContent(content: string | Uint8Array, dateOrder?: DateOrder) {
  return readImportFile(createMemoryFile(content), { today, dateOrder });
}

async function readRanges(content: string | Uint8Array, dateOrder?: DateOrder) {
  const result = await readContent(content, dateOrder);
  if (result.kind !== 'periods') throw new Error(`Expected periods, received ${result.kind}`);
  return result.periods.map(({ startDate, endDate }) => `${startDate}/${endDate ?? ''}`);
}

describe('a CSV of start and end dates', () => {
  const rows = '2026-01-03,2026-01-07\n2026-02-14,2026-02-18\n';
  const cleanCsv = `start,end\n${rows}`;

  it.each([
    ['no change', cleanCsv],
    ['semicolons', cleanCsv.replaceAll(',', ';')],
    ['tabs', cleanCsv.replaceAll(',', '\t')],
    ['a byte-order mark', `\uFEFF${cleanCsv}`],
    ['CRLF', cleanCsv.replaceAll('\n', '\r\n')],
    ['a title row', `Periods from 2026, start to end\n\n${cleanCsv.replaceAll(',', ';')}`],
    ['empty rows', cleanCsv.replaceAll('\n', '\n,\n\n')],
    ['other headings', `Period Start Date,"Period End Date"\n${rows}`],
    ['no header', rows],
    ['reversed columns', 'endDate,startDate\n2026-01-07,2026-01-03\n2026-02-18,2026-02-14'],
    ['day-first dates', 'start,end\n3/1/2026,7/1/2026\n14/2/2026,18/2/2026'],
    ['month-first dates', 'start,end\n01/03/2026,01/07/2026\n02/14/2026,02/18/2026'],
    ['month names', 'start,end\n3rd January 2026,07-Jan-26\n"Feb 14, 2026",Wed 18 Feb 2026'],
    ['times', 'start,end\n2026-01-03T23:00:00-08:00,2026/1/7 0:00\n20260214,2026.02.18'],
  ])('gives the same periods with %s', async (_name, csv) => {
    expect(await readRanges(csv)).toEqual(EXPECTED_RANGES);
  });

  it('asks about dates that read both ways', async () => {
    expect(await readContent('start,end\n03/01/2026,07/01/2026')).toEqual({
      kind: 'date_question',
      text: '03/01/2026',
      choices: [
        { dateOrder: 'day_first', date: '2026-01-03' },
        { dateOrder: 'month_first', date: '2026-03-01' },
      ],
    });
  });

  it('applies the answered date order', async () => {
    expect(await readRanges('start\n03/01/2026', 'month_first')).toEqual(['2026-03-01/']);
  });

  it('does not read the end of a cycle as the end of bleeding', async () => {
    expect(await readRanges('cycle start,cycle end\n2026-01-03,2026-02-13')).toEqual([
      '2026-01-03/',
    ]);
  });

  it.each([
    ['2026-02-30,2026-03-02', '"2026-02-30" isn\'t a date like 2026-03-14'],
    ['46025,46029', '"46025" is a number. Format its column as dates'],
    ['2026-04-05,2026-04-01', 'It ends before it starts'],
    ['2026-07-01,2026-07-05', "It's in the future"],
    ['2025-04-01,2026-04-05', 'It lasts more than 120 days'],
  ])('reports the row %s and keeps the others', async (row, reason) => {
    expect(await readContent(`${cleanCsv}${row}`)).toMatchObject({
      periods: { length: 2 },
      skippedRows: [{ location: 'Row 4', reason }],
    });
  });
});

describe("another app's export", () => {
  const clueJson = JSON.stringify([
    { type: 'period', date: '2026-01-03', value: { option: 'light' } },
    { type: 'period', date: '2026-01-05', value: { option: 'very_heavy' } },
    { type: 'period', date: '2026-01-20', value: { option: 'none' } },
    { type: 'spotting', date: '2026-01-25', value: [{ option: 'red' }] },
  ]);

  it("joins Clue's bleeding days into a period with the heaviest flow", async () => {
    expect(await readContent(clueJson)).toMatchObject({
      source: 'clue',
      periods: [{ startDate: '2026-01-03', endDate: '2026-01-05', flow: 'heavy' }],
    });
  });

  it("finds measurements.json in Clue's zip", async () => {
    const zip = zipSync({ 'measurements.json': strToU8(clueJson), 'user.json': strToU8('{}') });

    expect(await readRanges(zip)).toEqual(['2026-01-03/2026-01-05']);
  });

  it('leaves out spotting in a Clue backup', async () => {
    const data = [
      { day: '2026-01-02T00:00:00Z', period: 'spotting' },
      { day: '2026-01-03T00:00:00Z', period: 'medium' },
    ];

    expect(await readRanges(JSON.stringify({ data }))).toEqual(['2026-01-03/2026-01-03']);
  });

  it.each([
    [{ type: 'perod' }, 'It has a flow, but its type is "perod" and not "period"'],
    [{ type: null }, 'It has a flow, but its type is "" and not "period"'],
    [{ value: null }, 'It has no flow'],
  ])('reports a Clue entry with %j and keeps the others', async (change, reason) => {
    const entry = { type: 'period', date: '2026-01-03', value: { option: 'light' } };

    const content = await readContent(JSON.stringify([entry, { ...entry, ...change }]));

    expect(content).toMatchObject({
      periods: { length: 1 },
      skippedRows: [{ location: 'Entry 2', reason }],
    });
  });

  it.each([
    '2026-01-03T00:00:00Z',
    '2026-01-02T19:00:00-05:00',
    '2026-01-03T05:30:00+05:30',
    '2026-01-03T00:00:00+09:00',
  ])("reads Clue's day %s as 3 January", async (day) => {
    const json = JSON.stringify({ data: [{ day, period: 'light' }] });

    expect(await readRanges(json)).toEqual(['2026-01-03/2026-01-03']);
  });

  it("sorts Flo's cycles and excludes a pregnancy from predictions", async () => {
    const cycles = [
      { period_start_date: '2026-02-14', period_end_date: '2026-02-18', pregnant: true },
      { period_start_date: '2026-01-03 00:00:00.0', period_end_date: '2026-01-07 00:00:00.0' },
    ];

    expect(await readContent(JSON.stringify({ operationalData: { cycles } }))).toMatchObject({
      source: 'flo',
      periods: [
        { startDate: '2026-01-03', endDate: '2026-01-07', isCycleExcluded: false },
        { startDate: '2026-02-14', endDate: '2026-02-18', isCycleExcluded: true },
      ],
    });
  });

  it("leaves out drip's spotting and excluded days", async () => {
    const csv = [
      'date,bleeding.value,bleeding.exclude,note.value',
      '2026-01-02,0,false,',
      '2026-01-03,2,false,"two\nlines"',
      '2026-01-05,1,false,',
      '2026-01-20,3,true,',
    ].join('\n');

    expect(await readRanges(csv)).toEqual(['2026-01-03/2026-01-05']);
  });

  it('leaves open a period from the health store that bled yesterday', () => {
    const days = ['2026-06-13', '2026-06-14'].map((date) => ({ date, flow: null }));

    expect(groupBleedingDays(days, today).periods).toMatchObject([
      { startDate: '2026-06-13', endDate: null, lastBleedingDate: '2026-06-14' },
    ]);
  });
});

describe('a file that cannot be imported', () => {
  const zip = zipSync({ 'data.json': strToU8('{}'.padEnd(1000)) });
  const directoryOffset = Buffer.from(zip).indexOf('PK\x01\x02');
  const changeDirectory = (fieldOffset: number, value: number) => {
    const bytes = Buffer.from(zip);
    bytes.writeUInt32LE(value, directoryOffset + fieldOffset);
    return bytes;
  };
  const createExport = (fields: object) =>
    JSON.stringify({ format: 'pcos-health-tracker', version: 1, exportedAt: 0, ...fields });

  it.each([
    ['an empty file', '', 'is empty'],
    ['UTF-16 text', Buffer.from('start,end', 'utf16le'), 'CSV UTF-8'],
    ['a table of weights', 'date,kg\n2026-01-03,70', 'a column headed "Start"'],
    ['mixed date orders', 'start\n14/01/2026\n03/15/2026', 'different orders'],
    ['an unclosed quotation mark', 'start\n"2026-01-03\n2026-02-14', 'Row 2 has a quotation'],
    ['truncated JSON', '{"data": [', 'incomplete'],
    ['JSON under a comment', '// My periods\n{"data": []}', 'has been edited'],
    ['deeply nested JSON', '['.repeat(100_000) + ']'.repeat(100_000), 'no period history'],
    ['an Excel workbook', zipSync({ 'xl/workbook.xml': strToU8('') }), 'Save it as CSV'],
    ['a truncated zip', zip.subarray(0, -10), 'damaged or incomplete'],
    ['a zip with a password', changeDirectory(8, 1), 'has a password'],
    ['a zip that understates its size', changeDirectory(24, 10), 'damaged or incomplete'],
    ['a zip with an oversized entry', changeDirectory(24, 65e6), 'data.json is larger than 64 MB'],
    ['a zip that unzips to over 4 GB', changeDirectory(24, 4.1e9), 'larger than 4 GB'],
    ['a later export version', createExport({ version: 2 }), 'newer version'],
    ['an unknown record type', createExport({ records: { mood: [] } }), 'newer version'],
    ['an invalid record', createExport({ records: { pause: [{ id: 1 }] } }), 'pause number 1'],
  ])('names the cause for %s', async (_name, content, cause) => {
    await expect(readContent(content)).rejects.toThrow(cause);
  });

  it('refuses an oversized file from its size alone', async () => {
    const file = { ...createMemoryFile('start,end'.padEnd(100)), byteCount: 65e6 };

    await expect(readImportFile(file, { today })).rejects.toThrow('larger than 64 MB');
  });

  it('refuses a zip with more than 60,000 entries', async () => {
    const entries = Array.from({ length: 60_001 }, (_, index) => [index, strToU8('')] as const);
    const content = zipSync(Object.fromEntries(entries), { level: 0 });

    await expect(readContent(content)).rejects.toThrow('more than 60000 files');
  });
});
