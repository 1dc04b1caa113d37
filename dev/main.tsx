import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import { provideServices } from '../src/services';
import { createStandIns } from './standIns';
import { standInForShareSheet } from './standIns/share';
import { Workbench } from './workbench/Workbench';

/** From this width the page shows a phone frame, which loads this same page at a phone's width. */
const WORKBENCH_WIDTH = 720;

const root = createRoot(document.getElementById('root') as HTMLElement);

if (window.innerWidth >= WORKBENCH_WIDTH) {
  root.render(<Workbench />);
} else {
  standInForShareSheet();
  provideServices(createStandIns());
  // A phone has its fonts before the first frame, and keeps them offline.
  Promise.all([...document.fonts].map(font => font.load())).then(() => root.render(<App />));
}
