import { TEMPLATE_THEMES, type Filter, type TemplateTheme } from '@football-filter/shared';
import type { TemplateFilter } from '@/components/filters/useTemplates';

export type FilterListRow = { type: 'theme'; key: TemplateTheme } | { type: 'cards'; key: string; filters: Filter[] };

/** Cards side by side, as many as the screen has columns. */
export function cardRows(filters: Filter[], columns: number): FilterListRow[] {
    return Array.from({ length: Math.ceil(filters.length / columns) }, (_, row) => {
        const own = filters.slice(row * columns, (row + 1) * columns);
        return { type: 'cards', key: own[0].id, filters: own };
    });
}

export function templateRows(templates: TemplateFilter[], columns: number): FilterListRow[] {
    return TEMPLATE_THEMES.flatMap((key) => [
        { type: 'theme', key } as const,
        ...cardRows(
            templates.filter(({ theme }) => theme === key),
            columns
        ),
    ]);
}
