import { PhoneControls } from './PhoneControls';

export function Workbench() {
  return (
    <main className="workbench">
      <iframe title="Sambung on a phone" src={window.location.pathname} />
      <aside>
        <PhoneControls />
      </aside>
    </main>
  );
}
