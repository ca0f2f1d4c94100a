import type { MeasureCategory, MeasureKey } from '@football-filter/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import {
    CATEGORY_ICONS,
    ChoiceRow,
    EmptyNotice,
    FoundList,
    MutedText,
    PickerSheet,
    SearchField,
    Text,
    ToneChip,
} from '@/components/common';
import { useFootballIndex } from '@/hooks/useFootball';
import { useCriterionWording } from '@/i18n/describeCriterion';
import { space, useAppTheme } from '@/styles';
import { CategoryChips, type CategoryChoice } from './CategoryChips';
import { useMeasureRows } from './useMeasureRows';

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

function CategoryHeading({ category }: { category: MeasureCategory }): ReactElement {
    const { fill, text } = useAppTheme().tints.neutral;
    const wording = useCriterionWording();
    return (
        <View style={[styles.category, { backgroundColor: fill }]}>
            <Icon source={CATEGORY_ICONS[category]} size={18} color={text} />
            <Text role="heading" variant="labelLarge" style={[styles.categoryName, { color: text }]}>
                {wording.categoryName(category)}
            </Text>
        </View>
    );
}

export function MeasurePicker({ chosen, onChoose, onClose }: MeasurePickerProps): ReactElement {
    const { t } = useTranslation();
    const [search, setSearch] = useState('');
    const [shown, setShown] = useState<CategoryChoice>('all');
    const rows = useMeasureRows(search, shown);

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
            <FoundList
                search={`${shown} ${search}`}
                data={rows}
                keyExtractor={({ key }) => key}
                getItemType={({ type }) => type}
                ListEmptyComponent={
                    <EmptyNotice icon="magnify" title={t('builder.measures.none')} message={t('builder.searchAgain')} />
                }
                renderItem={({ item }) =>
                    item.type === 'measure' ? (
                        <MeasureRow measureKey={item.key} chosen={item.key === chosen} onPress={() => choose(item.key)} />
                    ) : (
                        <CategoryHeading category={item.key} />
                    )
                }
            />
        </PickerSheet>
    );
}

const styles = StyleSheet.create({
    name: { fontSize: 15 },
    coverage: { alignItems: 'flex-start', marginTop: 2 },
    category: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: space.page, paddingVertical: space.s },
    categoryName: { flex: 1 },
});
