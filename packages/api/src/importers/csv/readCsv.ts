import type { Reading } from '../Reading';
import type { Layout } from './columns';
import { readAliases, readDeductions, readPlayers } from './lists';
import { readMatches } from './matches';
import { type Header, readRows, type Row } from './table';

const READERS: Record<Layout, (rows: Row[], reading: Reading, header: Header) => void> = {
    matches: readMatches,
    players: readPlayers,
    deductions: readDeductions,
    aliases: readAliases,
};

export function readCsv(text: string, header: Header, reading: Reading): void {
    READERS[header.layout](readRows(text, header, reading), reading, header);
}
