export { PackScreen as default } from '../../features/library/PackScreen';
