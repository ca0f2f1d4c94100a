import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppHeader } from './AppHeader';
import type { TABS } from './TabBar';
import { WithLeagues } from './WithLeagues';

interface TabScreenProps {
    name: (typeof TABS)[number]['name'];
    /** A button at the end of the header. */
    action?: ReactElement;
}

export function TabScreen({ name, action, children }: PropsWithChildren<TabScreenProps>): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            <AppHeader isTab title={t(`common.tabs.${name}`)}>
                {action}
            </AppHeader>
            {name === 'filters' ? children : <WithLeagues>{children}</WithLeagues>}
        </>
    );
}
