export { ScanScreen as default } from '../features/import/ScanScreen';
