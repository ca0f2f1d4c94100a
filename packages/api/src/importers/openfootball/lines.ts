import type { Note, BatchBuilder } from '../BatchBuilder';
import { UnreadableLine } from '../errors';

/** Far above any real line, and low enough that no pattern can take long over one. */
const LONGEST_LINE = 400;
const RULE = /^[-=_\s]+$/;

/** The lines that say something, trimmed and without their `#` comments. */
function* contentLines(text: string): Generator<[line: number, content: string]> {
    let line = 0;
    for (let start = 0; start < text.length;) {
        const found = text.indexOf('\n', start);
        const end = found === -1 ? text.length : found;
        const content = text.slice(start, end).split('#', 1)[0].trim();
        line += 1;
        start = end + 1;
        if (content !== '' && !RULE.test(content)) yield [line, content];
    }
}

export function eachLine(text: string, builder: BatchBuilder, read: (content: string, line: number, note: Note) => void): void {
    for (const [line, content] of contentLines(text)) {
        builder.line(line, (note) => {
            if (content.length > LONGEST_LINE) throw new UnreadableLine('the line is too long');
            read(content, line, note);
        });
    }
}

/** The opening's lines, for telling its format. */
export function shortLines(opening: string): string[] {
    return [...contentLines(opening)].map(([, content]) => content).filter((content) => content.length <= LONGEST_LINE);
}

/** `= Title` is of level 1, and `== Part ==` of level 2. */
export function headingOf(content: string): { level: number; title: string } | undefined {
    const level = /^=*/.exec(content)?.[0].length;
    return level ? { level, title: content.replaceAll('=', '').trim() } : undefined;
}
