export { LineChip, StationChips } from './LineChip';
export { Page, StackScreen, TabScreen } from './Screen';
export { showToast, Toasts } from './Toasts';
export { useWording } from './useWording';
