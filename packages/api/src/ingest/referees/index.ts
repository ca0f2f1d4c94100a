export { resolveReferees } from './resolveReferees';
