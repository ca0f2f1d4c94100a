import { TEMPLATES, type Filter } from '@football-filter/shared';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** The templates as filters, named in the interface's language. Each one's id is its key. */
export function useTemplates(): Filter[] {
    const { t } = useTranslation();
    return useMemo(
        () =>
            TEMPLATES.map(({ key, ...query }) => ({
                ...query,
                id: key,
                name: t(`filters.templates.${key}`),
                isTemplate: true,
                createdAt: 0,
                updatedAt: 0,
            })),
        [t]
    );
}
