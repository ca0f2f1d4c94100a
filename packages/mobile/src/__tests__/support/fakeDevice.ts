import { AppState, type AppStateStatus } from 'react-native';
import { TestSqlFile } from './testSqlFile';

const untouched = () => ({
    /** Assigning to it tells nobody, as while the app sleeps. */
    connected: true,
    languageTag: 'en-GB',
    regionCode: 'GB',
    timeZone: 'Europe/London',
    sqlFile: new TestSqlFile(),
    networkListeners: new Set<(state: { isConnected: boolean }) => void>(),
    appListeners: new Set<(state: AppStateStatus) => void>(),
    definedTasks: new Map<string, () => Promise<number>>(),
    registeredTasks: new Set<string>(),
});

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener) {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
}

/** The phone's side of the network, the locale, the app's state and background tasks, for a test to steer. */
export const device = {
    ...untouched(),
    reset() {
        Object.assign(device, untouched());
        AppState.currentState = 'active';
        jest.mocked(AppState.addEventListener).mockImplementation(
            (_type, listener: any) => subscribe(device.appListeners, listener) as any
        );
    },
    setAirplaneMode(on: boolean) {
        device.connected = !on;
        [...device.networkListeners].forEach((listener) => listener({ isConnected: !on }));
    },
    moveApp(state: AppStateStatus) {
        AppState.currentState = state;
        [...device.appListeners].forEach((listener) => listener(state));
    },
    runBackgroundTasks: () => Promise.all([...device.registeredTasks].map((name) => device.definedTasks.get(name)!())),
};

/** Stand-ins for the native modules, by their names. */
export const fakeModules = {
    'expo-network': {
        getNetworkStateAsync: async () => ({ isConnected: device.connected }),
        addNetworkStateListener: (listener: any) => subscribe(device.networkListeners, listener),
    },
    'expo-localization': { getLocales: () => [device], getCalendars: () => [device] },
    'expo-sqlite': { openDatabaseAsync: () => device.sqlFile.open(), deleteDatabaseAsync: () => device.sqlFile.erase() },
    'expo-task-manager': { defineTask: (name: string, task: any) => device.definedTasks.set(name, task) },
    'expo-background-task': {
        BackgroundTaskResult: { Success: 1, Failed: 2 },
        registerTaskAsync: async (name: string) => device.registeredTasks.add(name),
        unregisterTaskAsync: async (name: string) => device.registeredTasks.delete(name),
    },
};
