import { TEMPLATES, type Filter, type FilterTemplate } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export type TemplateFilter = Filter & Pick<FilterTemplate, 'theme'>;

/** Named in the interface's language. Its id is its key. */
export function templateAsFilter(t: TFunction, { key, ...template }: FilterTemplate): TemplateFilter {
    return { ...template, id: key, name: t(`filters.templates.${key}`), isTemplate: true, createdAt: 0, updatedAt: 0 };
}

export function useTemplates(): TemplateFilter[] {
    const { t } = useTranslation();
    return useMemo(() => TEMPLATES.map((template) => templateAsFilter(t, template)), [t]);
}
