export { LineChip, StationChips } from './LineChip';
export { LongList } from './LongList';
export { Page, StackScreen, TabScreen } from './Screen';
export { showToast, Toasts } from './Toasts';
export { useWording, WordingProvider } from './useWording';
