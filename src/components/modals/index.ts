export { Dialog } from './Dialog';
export { Overlay } from './Overlay';
export { Sheet } from './Sheet';
