import { browserAdapters } from '../src/platform/web/adapters';
import { mount } from './mount';

mount(browserAdapters);
