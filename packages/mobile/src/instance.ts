import { createServices } from './services';
import { createAppStore } from './state/store';

/** The running app's own services and store. Only entry points import these: the root layout and OS tasks. */
export const services = createServices();
export const store = createAppStore(services);
