export { PairEditorScreen as default } from '../../../../features/lists/PairEditorScreen';
