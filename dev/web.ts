import { browserAdapters } from '../src/platform/web/adapters';
import { mount } from '../web/mount';
import { withStandIns } from './standIns';

mount(withStandIns(browserAdapters));
