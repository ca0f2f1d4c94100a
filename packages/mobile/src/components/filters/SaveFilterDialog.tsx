import { freeName, nameForCopy, TEMPLATES, type Filter, type NamedFilter } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSavedFiltersById, selectTakenNames } from '@/state/filters/filtersSlice';
import { useAppSelector } from '@/state/hooks';
import { NameDialog } from './NameDialog';

interface SaveFilterDialogProps {
    /** With a saved filter's id it replaces that filter. With a template's key, or with none, it becomes a new one. */
    filter: NamedFilter & { id?: string };
    /** What the user typed before, and did not save. */
    typedName?: string;
    onSaved(saved: Filter): void;
    onDismiss(typedName: string): void;
}

/** Saves what the builder or Results holds, offering a name that is free. */
export function SaveFilterDialog({ filter, typedName, ...handlers }: SaveFilterDialogProps): ReactElement {
    const { t } = useTranslation();
    const replaced = useAppSelector((state) => selectSavedFiltersById(state)[filter.id ?? '']) as Filter | undefined;
    const takenNames = useAppSelector((state) => selectTakenNames(state, replaced?.id));
    const hasTemplateName = TEMPLATES.some(({ key }) => key === filter.id && t(`filters.templates.${key}`) === filter.name);
    const name = typedName ?? (hasTemplateName ? nameForCopy : freeName)(filter.name, takenNames);
    return <NameDialog title={t('builder.saveTitle')} filter={{ ...filter, name }} replacesId={replaced?.id} {...handlers} />;
}
