export { ErrorBoundary } from './ErrorBoundary';
export { LineChip, StationChips } from './LineChip';
export { LongList } from './LongList';
export { Page, StackScreen, TabScreen } from './Screen';
export { Toasts } from './Toasts';
export { showToast } from './useToasts';
export { useWording, WordingProvider } from './useWording';
