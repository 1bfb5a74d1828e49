export { RestorePurchaseScreen as default } from '../features/upgrade/RestorePurchaseScreen';
