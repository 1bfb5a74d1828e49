export { ListSettingsScreen as default } from '../../../features/lists/ListSettingsScreen';
