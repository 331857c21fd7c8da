import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account';
import assist from './en/assist';
import common from './en/common';
import editor from './en/editor';
import exporting from './en/export';
import graph from './en/graph';
import history from './en/history';
import library from './en/library';
import media from './en/media';
import notes from './en/notes';
import page from './en/page';
import pro from './en/pro';
import search from './en/search';
import settings from './en/settings';
import store from './en/store';
import suggest from './en/suggest';
import sync from './en/sync';
import tools from './en/tools';
import transfer from './en/transfer';
import views from './en/views';
import workspaces from './en/workspaces';

const translation = {
  account,
  assist,
  common,
  editor,
  export: exporting,
  graph,
  history,
  library,
  media,
  notes,
  page,
  pro,
  search,
  settings,
  store,
  suggest,
  sync,
  tools,
  transfer,
  views,
  workspaces,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React shows strings as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

export default i18next;
