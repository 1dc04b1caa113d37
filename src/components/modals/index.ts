export { Dialog } from './Dialog';
export { Overlay } from './Overlay';
export { Sheet, type SheetHandle } from './Sheet';
