import './src/locales/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { makeQueryClient } from './src/context/queryClient';
import Frame from './src/components/Frame';
import { AccountProvider } from './src/context/AccountContext';
import { AdaptersContext } from './src/context/AdaptersContext';
import { CommandProvider } from './src/context/CommandContext';
import { FilterProvider } from './src/context/FilterContext';
import { OverlayProvider } from './src/context/OverlayContext';
import { SettingsProvider } from './src/context/SettingsContext';
import Navigator from './src/navigation/Navigator';
import type { Adapters } from './src/platform/ports/adapters';
import StoreGate from './src/screens/startup/StoreGate';

export default function App({ adapters }: { adapters: Adapters }) {
  const [queryClient] = useState(makeQueryClient);
  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <OverlayProvider>
          <SettingsProvider>
            <Frame>
              <StoreGate>
                <AccountProvider>
                  <CommandProvider>
                    <FilterProvider>
                      <Navigator />
                    </FilterProvider>
                  </CommandProvider>
                </AccountProvider>
              </StoreGate>
            </Frame>
          </SettingsProvider>
        </OverlayProvider>
      </QueryClientProvider>
    </AdaptersContext>
  );
}
