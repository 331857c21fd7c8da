import './gaps';
import './gutter';
import './keyboard/groups';
import './keyboard/lists';
import './keyboard/undo';
import './page.css';
import { createRoot } from 'react-dom/client';
import App from '../App';
import i18n from '../src/locales/i18n';
import type { Adapters } from '../src/platform/ports/adapters';
import { handOverConsent } from '../src/platform/web/consent';

export function mount(adapters: Adapters) {
  createRoot(document.getElementById('root')!).render(
    handOverConsent() ? (
      <p className="notice">{i18n.t('workspaces.connect.closeWindow')}</p>
    ) : (
      <App adapters={adapters} />
    ),
  );
}
