import {
    MEASURE_CATEGORIES,
    MEASURE_KEYS,
    MEASURES,
    searchFor,
    type MeasureCategory,
    type MeasureKey,
} from '@football-filter/shared';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFootballIndex } from '@/hooks/useFootball';
import { useCriterionWording } from '@/i18n/describeCriterion';
import { space, useAppTheme } from '@/styles';
import { ChoiceRow, EmptyNotice, MutedText, PickerSheet, SearchField, ToneChip } from '../common';
import { CategoryChips, type CategoryChoice } from './CategoryChips';

type Row = { type: 'category'; key: MeasureCategory } | { type: 'measure'; key: MeasureKey };

interface MeasurePickerProps {
    chosen?: string;
    onChoose(measureKey: MeasureKey): void;
    onClose(): void;
}

function MeasureRow({ measureKey, chosen, onPress }: { measureKey: MeasureKey; chosen: boolean; onPress(): void }): ReactElement {
    const { t } = useTranslation();
    const wording = useCriterionWording();
    const index = useFootballIndex();
    const covered = index.leaguesWithData(measureKey);
    const { length: count } = index.leagues;
    return (
        <ChoiceRow role="radio" checked={chosen} onPress={onPress}>
            <Text variant="titleSmall" style={styles.name}>
                {wording.measureName(measureKey)}
            </Text>
            <MutedText>{wording.measureDefinition(measureKey)}</MutedText>
            {covered < count && (
                <View style={styles.coverage}>
                    {covered === 0 ? (
                        <ToneChip tone="warning" label={t('builder.measures.noCoverage')} />
                    ) : (
                        <ToneChip label={t('builder.measures.coverage', { covered, count })} />
                    )}
                </View>
            )}
        </ChoiceRow>
    );
}

export function MeasurePicker({ chosen, onChoose, onClose }: MeasurePickerProps): ReactElement {
    const { t } = useTranslation();
    const { tints } = useAppTheme();
    const wording = useCriterionWording();
    const [search, setSearch] = useState('');
    const [shown, setShown] = useState<CategoryChoice>('all');

    const found = searchFor(search);
    const rows = MEASURE_CATEGORIES.filter((category) => shown === 'all' || shown === category).flatMap((category): Row[] => {
        const measures = MEASURE_KEYS.filter((key) => MEASURES[key].category === category)
            .filter((key) => found(wording.measureName(key), wording.measureDefinition(key), wording.categoryName(category)))
            .map((key): Row => ({ type: 'measure', key }));
        return measures.length > 0 ? [{ type: 'category', key: category }, ...measures] : [];
    });

    const searchAll = (text: string): void => {
        setSearch(text);
        setShown('all');
    };
    const choose = (key: MeasureKey): void => {
        onChoose(key);
        onClose();
    };

    return (
        <PickerSheet
            title={t('builder.measures.title')}
            onClose={onClose}
            controls={
                <>
                    <SearchField label={t('builder.measures.search')} value={search} onChange={searchAll} />
                    <CategoryChips value={shown} onChange={setShown} />
                </>
            }
        >
            <FlashList
                // Another list starts at its top.
                key={`${shown} ${search}`}
                data={rows}
                keyExtractor={({ key }) => key}
                getItemType={({ type }) => type}
                keyboardShouldPersistTaps="handled"
                ListEmptyComponent={
                    <EmptyNotice icon="magnify" title={t('builder.measures.none')} message={t('builder.searchAgain')} />
                }
                renderItem={({ item }) =>
                    item.type === 'measure' ? (
                        <MeasureRow measureKey={item.key} chosen={item.key === chosen} onPress={() => choose(item.key)} />
                    ) : (
                        <Text
                            role="heading"
                            variant="labelLarge"
                            style={[styles.category, { backgroundColor: tints.neutral.fill, color: tints.neutral.text }]}
                        >
                            {wording.categoryName(item.key)}
                        </Text>
                    )
                }
            />
        </PickerSheet>
    );
}

const styles = StyleSheet.create({
    name: { fontSize: 15 },
    coverage: { alignItems: 'flex-start', marginTop: 2 },
    category: { paddingHorizontal: space.page, paddingVertical: space.s },
});
