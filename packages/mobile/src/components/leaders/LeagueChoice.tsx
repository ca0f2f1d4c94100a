import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { useCountryGroups } from '@/hooks/useCountryGroups';
import { useLeagueChoiceLabel } from '@/hooks/useLeagueChoiceLabel';
import { ChoiceRow, MutedText, PickerButton, PickerSheet, SearchField } from '../common';

/** An empty id means all leagues. */
export function LeagueChoice({ leagueId, onChange }: { leagueId: string; onChange(id: string): void }): ReactElement {
    const { t } = useTranslation();
    const [open, setOpen] = useState(false);
    const [search, setSearch] = useState('');
    const chosen = useLeagueChoiceLabel(leagueId ? [leagueId] : []);
    const found = useCountryGroups(search).flatMap((group) =>
        group.leagues.map(({ id, name }) => ({ id, name, country: group.name }))
    );
    const title = t('builder.leagues.title');
    const choose = (id: string): void => {
        setOpen(false);
        onChange(id);
    };
    return (
        <>
            <PickerButton label={title} value={chosen} onPress={() => setOpen(true)} />
            {open && (
                <PickerSheet
                    title={title}
                    onClose={() => setOpen(false)}
                    controls={<SearchField label={t('builder.leagues.search')} value={search} onChange={setSearch} />}
                >
                    <FlashList
                        key={search}
                        data={[{ id: '', name: t('filters.allLeagues'), country: '' }, ...found]}
                        keyboardShouldPersistTaps="handled"
                        renderItem={({ item }) => (
                            <ChoiceRow role="radio" checked={item.id === leagueId} onPress={() => choose(item.id)}>
                                <Text variant="bodyMedium">{item.name}</Text>
                                {!!item.country && <MutedText>{item.country}</MutedText>}
                            </ChoiceRow>
                        )}
                    />
                </PickerSheet>
            )}
        </>
    );
}
