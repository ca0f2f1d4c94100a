import { validateFilter, type Filter } from '@football-filter/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useSnackbar } from '@/hooks/useSnackbar';
import { deleteFilter } from '@/state/filters/filterThunks';
import { useAppDispatch } from '@/state/hooks';
import { space } from '@/styles';
import { openInBuilder } from '../builder/openInBuilder';
import { ActionButton, IconAction, Panel } from '../common';
import { FilterSummary } from './FilterSummary';
import { useRunFilter } from './useRunFilter';

interface FilterCardProps {
    filter: Filter;
    onDuplicate(filter: Filter): void;
    onShare(filter: Filter): void;
}

/** A filter that no longer validates can only be mended or deleted. A template cannot be deleted. */
export const FilterCard = memo(function FilterCard({ filter, onDuplicate, onShare }: FilterCardProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const confirm = useConfirmation();
    const tell = useSnackbar();
    const run = useRunFilter();
    const { id, name } = filter;
    const edit = (): void => openInBuilder({ id });

    const remove = async (): Promise<void> => {
        const confirmed = await confirm({
            title: t('filters.deletion.title', { name }),
            message: t('filters.deletion.message'),
            confirmLabel: t('common.delete'),
            destructive: true,
        });
        if (confirmed) await dispatch(deleteFilter(id)).catch(() => tell(t('filters.deletion.failed')));
    };

    const valid = validateFilter(filter).length === 0;
    return (
        <Panel style={styles.card}>
            <FilterSummary filter={filter} />
            <View style={styles.actions}>
                {valid ? (
                    <ActionButton
                        mode="tonal"
                        icon="play"
                        label={t('filters.run')}
                        accessibilityLabel={t('filters.actions.run', { name })}
                        onPress={() => run(filter)}
                    />
                ) : (
                    <ActionButton
                        mode="outlined"
                        icon="wrench-outline"
                        label={t('filters.fix')}
                        accessibilityLabel={t('filters.actions.fix', { name })}
                        onPress={edit}
                    />
                )}
                <View style={styles.icons}>
                    {valid && (
                        <>
                            <IconAction icon="pencil-outline" label={t('filters.actions.edit', { name })} onPress={edit} />
                            <IconAction
                                icon="content-copy"
                                label={t('filters.actions.duplicate', { name })}
                                onPress={() => onDuplicate(filter)}
                            />
                            <IconAction
                                icon="share-variant-outline"
                                label={t('filters.actions.share', { name })}
                                onPress={() => onShare(filter)}
                            />
                        </>
                    )}
                    {!filter.isTemplate && (
                        <IconAction icon="trash-can-outline" label={t('filters.actions.delete', { name })} onPress={remove} />
                    )}
                </View>
            </View>
        </Panel>
    );
});

const styles = StyleSheet.create({
    card: { flexGrow: 1, margin: space.m / 2, padding: space.m },
    actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
    // The icons' own padding would leave them short of the card's edge.
    icons: { flexDirection: 'row', marginRight: -space.m + 2 },
});
