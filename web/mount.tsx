import './gaps';
import './page.css';
import { createRoot } from 'react-dom/client';
import App from '../App';
import type { Adapters } from '../src/platform/ports/adapters';

export function mount(adapters: Adapters) {
  createRoot(document.getElementById('root')!).render(
    <App adapters={adapters} />,
  );
}
