import { buildSite } from './site';

void buildSite();
