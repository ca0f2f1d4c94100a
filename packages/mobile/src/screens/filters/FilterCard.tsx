import { validateFilter, type Filter } from '@football-filter/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { ActionButton, IconAction, Panel, useIsCramped } from '@/components/common';
import { openInBuilder } from '@/components/filters/openInBuilder';
import { useRunFilter } from '@/components/filters/useRunFilter';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useSnackbar } from '@/hooks/useSnackbar';
import { deleteFilter } from '@/state/filters/filterThunks';
import { useAppDispatch } from '@/state/hooks';
import { space } from '@/styles';
import { FilterSummary } from './FilterSummary';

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
    const cramped = useIsCramped();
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
            {/* A larger target for the first button below, which is what screen readers and keyboards use. */}
            <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={valid ? () => run(filter) : edit}
                style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
            >
                <FilterSummary filter={filter} />
            </Pressable>
            <View style={styles.actions}>
                {valid ? (
                    <ActionButton
                        mode="tonal"
                        icon={cramped ? undefined : 'play'}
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
    summary: { flexGrow: 1 },
    pressed: { opacity: 0.6 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
    // The icons' own padding would leave them short of the card's edge.
    icons: { flexDirection: 'row', marginRight: -space.m + 2 },
});
