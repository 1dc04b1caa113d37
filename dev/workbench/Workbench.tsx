import { PhoneControls } from './PhoneControls';
import { ServerControls } from './ServerControls';

export function Workbench() {
  return (
    <main className="workbench">
      <iframe title="Sambung on a phone" src={window.location.pathname} />
      <aside>
        <PhoneControls />
        <ServerControls />
      </aside>
    </main>
  );
}
