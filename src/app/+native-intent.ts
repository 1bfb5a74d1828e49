export { redirectSystemPath } from '../features/import/incomingFiles';
