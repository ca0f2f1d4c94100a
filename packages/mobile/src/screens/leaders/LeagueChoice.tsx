import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, EmptyNotice, FoundList, MutedText, PickerButton, PickerSheet, SearchField, Text } from '@/components/common';
import { useCountryGroups } from '@/hooks/useCountryGroups';
import { useLeagueChoiceLabel } from '@/hooks/useLeagueChoiceLabel';

interface LeagueChoiceProps {
    /** Empty means all leagues. */
    leagueId: string;
    onChoose(leagueId: string): void;
}

function LeagueSheet({ leagueId, onChoose, onClose }: LeagueChoiceProps & { onClose(): void }): ReactElement {
    const { t } = useTranslation();
    const [search, setSearch] = useState('');
    const found = useCountryGroups(search).flatMap(({ name: country, leagues }) =>
        leagues.map(({ id, name }) => ({ id, name, country }))
    );
    const choose = (id: string): void => {
        onClose();
        onChoose(id);
    };

    return (
        <PickerSheet
            title={t('leaders.chooseLeague')}
            onClose={onClose}
            controls={<SearchField label={t('leagues.search')} value={search} onChange={setSearch} />}
        >
            <FoundList
                search={search}
                data={search ? found : [{ id: '', name: t('filters.allLeagues'), country: '' }, ...found]}
                renderItem={({ item: { id, name, country } }) => (
                    <ChoiceRow role="radio" checked={id === leagueId} onPress={() => choose(id)}>
                        <Text variant="titleSmall">{name}</Text>
                        {!!country && <MutedText>{country}</MutedText>}
                    </ChoiceRow>
                )}
                ListEmptyComponent={
                    <EmptyNotice icon="magnify" title={t('leagues.notFound.title')} message={t('leagues.notFound.message')} />
                }
            />
        </PickerSheet>
    );
}

export function LeagueChoice({ leagueId, onChoose }: LeagueChoiceProps): ReactElement {
    const { t } = useTranslation();
    const [picking, setPicking] = useState(false);
    const chosen = useLeagueChoiceLabel(leagueId ? [leagueId] : []);
    return (
        <>
            <PickerButton label={t('leaders.league')} value={chosen} onPress={() => setPicking(true)} />
            {picking && <LeagueSheet leagueId={leagueId} onChoose={onChoose} onClose={() => setPicking(false)} />}
        </>
    );
}
