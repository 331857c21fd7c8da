import { browserAdapters } from '../src/platform/web/adapters';
import { mount } from '../web/mount';

mount({ ...browserAdapters });
