import { browserAdapters } from '../src/platform/web/adapters';
import { mount } from './mount';

mount(browserAdapters);

// Absent on plain HTTP, where the app explains that it can't run.
void navigator.serviceWorker?.register('/sw.js');
