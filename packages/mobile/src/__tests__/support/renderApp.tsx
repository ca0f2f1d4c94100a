import path from 'node:path';
import { renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { AppRoot } from '@/components/shell/AppRoot';
import { createAppStore } from '@/state/store';
import { createTestServices } from './testServices';

/** The whole app with its real routes, opened at `url`. Rendering it twice on the same services is a restart. */
export async function renderApp(url = '/', services = createTestServices(), { untilLeaguesOpen = true } = {}) {
    const store = createAppStore(services);
    const layout = { default: () => <AppRoot services={services} store={store} />, unstable_settings: { anchor: '(tabs)' } };
    await renderRouter({ appDir: path.join(__dirname, '../../../app'), overrides: { _layout: layout } }, { initialUrl: url });
    if (untilLeaguesOpen) await waitFor(() => expect(store.getState().sync.opened).toBe(true));
    await waitFor(() => expect(screen.getAllByRole('heading')).not.toHaveLength(0));
    return { store, services };
}
