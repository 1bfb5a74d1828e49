export { ModePickerScreen as default } from '../../../features/modePicker/ModePickerScreen';
