import { useIsFocused } from '@react-navigation/native';
import { Activity, Suspense, type ReactNode } from 'react';
import { Platform } from 'react-native';
import CrashGuard from '../components/CrashGuard';
import Pending from '../components/Pending';
import { ShownContext } from '../context/ShownContext';

/** Around every screen. In a browser a covered one is put to sleep, or its list, having no height, would mount every row. */
function Scene({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  return (
    <ShownContext value={focused}>
      <Activity mode={focused || Platform.OS !== 'web' ? 'visible' : 'hidden'}>
        <CrashGuard>
          <Suspense fallback={<Pending />}>{children}</Suspense>
        </CrashGuard>
      </Activity>
    </ShownContext>
  );
}

export const inScene = ({ children }: { children: ReactNode }) => (
  <Scene>{children}</Scene>
);
