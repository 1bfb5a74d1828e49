export { NewListScreen as default } from '../../features/lists/NewListScreen';
