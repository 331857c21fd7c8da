import './src/locales/i18n';
import type { ReactNode } from 'react';
import Frame from './src/components/Frame';
import { AccountProvider } from './src/context/AccountContext';
import { AdaptersContext } from './src/context/AdaptersContext';
import { CommandProvider } from './src/context/CommandContext';
import { FilterProvider } from './src/context/FilterContext';
import { OpenNoteProvider } from './src/context/OpenNoteContext';
import { OverlayProvider } from './src/context/OverlayContext';
import { QueryProvider } from './src/context/QueryProvider';
import { SettingsProvider } from './src/context/SettingsContext';
import { SyncProvider } from './src/context/SyncContext';
import Navigator from './src/navigation/Navigator';
import type { Adapters } from './src/platform/ports/adapters';
import StoreGate from './src/screens/startup/StoreGate';

/** From the outermost in. */
const providers = [
  QueryProvider,
  OverlayProvider,
  SettingsProvider,
  Frame,
  StoreGate,
  AccountProvider,
  SyncProvider,
  CommandProvider,
  FilterProvider,
  OpenNoteProvider,
];

export default function App({ adapters }: { adapters: Adapters }) {
  return (
    <AdaptersContext value={adapters}>
      {providers.reduceRight<ReactNode>(
        (children, Provider) => (
          <Provider>{children}</Provider>
        ),
        <Navigator />,
      )}
    </AdaptersContext>
  );
}
