export { PinPickerScreen as default } from '@features/reports/form/PinPickerScreen';
