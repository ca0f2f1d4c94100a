import { MEASURE_KEYS, MEASURES, type MeasureCategory, type MeasureKey } from '@football-filter/shared';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCriterionWording } from '@/hooks/useCriterionWording';
import { useFootballIndex } from '@/hooks/useFootball';
import { useFormats } from '@/hooks/useFormats';
import { EmptyNotice, FoundList, PickerSheet, SearchField } from '../common';
import { CategoryChips } from './CategoryChips';
import { CategoryHeading } from './CategoryHeading';
import { MeasureRow } from './MeasureRow';
import { lineRow, measureRow, rowsByCategory, type MeasureListRow } from './measureRows';
import { createMeasureSearch, type MeasureLine } from './measureSearch';

/** The chosen measure opens this far down the list, so that it is plain that there are others above. */
const ROWS_ABOVE_CHOSEN = 2;

interface MeasurePickerProps {
    /** Those on offer; by default all. Memoise them. */
    measures?: readonly MeasureKey[];
    chosen?: string;
    onChoose(measureKey: MeasureKey): void;
    /** With it, a search such as "over 2.5" offers the whole condition. */
    onChooseLine?(line: MeasureLine): void;
    onClose(): void;
}

/** Open for as long as it is rendered. A choice closes it. */
export function MeasurePicker({
    measures = MEASURE_KEYS,
    chosen,
    onChoose,
    onChooseLine,
    onClose,
}: MeasurePickerProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const wording = useCriterionWording();
    const index = useFootballIndex();
    const [query, setQuery] = useState('');
    const [category, setCategory] = useState<MeasureCategory | null>(null);
    const search = useMemo(() => createMeasureSearch(t, wording, measures), [t, wording, measures]);
    const offersLines = !!onChooseLine;

    const rows = useMemo(() => {
        const isShown = (key: MeasureKey): boolean => !category || MEASURES[key].category === category;
        if (query.trim() === '') return rowsByCategory(measures.filter(isShown));
        const lines = search.lines(query).filter(({ measureKey }) => isShown(measureKey));
        const found = search.measures(query).filter(isShown);
        if (offersLines) return [...lines.map(lineRow), ...found.map(measureRow)];
        return [...new Set([...lines.map(({ measureKey }) => measureKey), ...found])].map(measureRow);
    }, [category, measures, offersLines, query, search]);
    const [firstRow] = useState(() => Math.max(0, rows.findIndex(({ key }) => key === chosen) - ROWS_ABOVE_CHOSEN));

    const searchAll = (text: string): void => {
        setQuery(text);
        setCategory(null);
    };
    const choose = useCallback(
        (key: MeasureKey): void => {
            onClose();
            onChoose(key);
        },
        [onChoose, onClose]
    );

    function renderRow({ item }: { item: MeasureListRow }): ReactElement {
        if (item.type === 'category') return <CategoryHeading category={item.key} />;
        const measureKey = item.type === 'line' ? item.line.measureKey : item.key;
        const row = {
            measureKey,
            definition: wording.measureSummary(measureKey),
            covered: index.leaguesWithData(measureKey),
            leagues: index.leagues.length,
        };
        const name = wording.measureName(measureKey);
        if (item.type === 'measure') return <MeasureRow {...row} name={name} chosen={measureKey === chosen} onChoose={choose} />;

        const { perMatchComparator, perMatchValue } = item.line;
        const side = perMatchComparator === 'gte' ? 'over' : 'under';
        const line = t(`criteria.bounds.${MEASURES[measureKey].whole ? side : perMatchComparator}`, {
            quantity: formats.number(perMatchValue),
        });
        const chooseLine = (): void => {
            onClose();
            onChooseLine?.(item.line);
        };
        return <MeasureRow {...row} name={`${name}: ${line}`} chosen={false} onChoose={chooseLine} />;
    }

    return (
        <PickerSheet
            title={t('builder.measures.title')}
            onClose={onClose}
            controls={
                <>
                    <SearchField label={t('builder.measures.search')} value={query} onChange={searchAll} />
                    <CategoryChips measures={measures} value={category} onChange={setCategory} />
                </>
            }
        >
            <FoundList
                search={`${category} ${query}`}
                data={rows}
                initialScrollIndex={query === '' && !category && firstRow > 0 ? firstRow : undefined}
                keyExtractor={({ key }) => key}
                getItemType={({ type }) => type}
                ListEmptyComponent={
                    <EmptyNotice icon="magnify" title={t('builder.measures.none')} message={t('builder.searchAgain')} />
                }
                renderItem={renderRow}
            />
        </PickerSheet>
    );
}
