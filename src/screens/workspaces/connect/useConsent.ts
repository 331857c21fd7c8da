import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  Provider,
  RemoteConnection,
} from '../../../../contract/connections';
import { askConsent, finishFrom } from '../../../api/driveConsent';
import { useAdapters } from '../../../context/AdaptersContext';
import { useOverlay } from '../../../context/OverlayContext';
import { remoteName } from '../places';
import { useAskAgain, useServerCall } from '../queries';

/** Connects a drive. The wait ends with `cancel`, or when the screen is left. */
export function useConsent(
  onConnected: (connection: RemoteConnection) => void,
) {
  const { consent } = useAdapters();
  const call = useServerCall();
  const askAgain = useAskAgain();
  const waiting = useRef<AbortController>(null);
  const cancel = () => waiting.current?.abort();
  useEffect(() => cancel, []);

  const asking = useMutation({
    async mutationFn(wanted: { provider: Provider; reconnects?: string }) {
      cancel();
      const { signal } = (waiting.current = new AbortController());
      const connection = await askConsent(consent, call, wanted, signal);
      if (!connection) return;
      await askAgain();
      if (!signal.aborted) onConnected(connection);
    },
  });
  return {
    ask: asking.mutate,
    cancel,
    error: asking.error,
    awaited: asking.isPending ? asking.variables.provider : null,
  };
}

/** Finishes a consent that came back after the phone had ended the app. */
export function useConsentAtLaunch() {
  const { t } = useTranslation();
  const { consent } = useAdapters();
  const { toast } = useOverlay();
  const call = useServerCall();
  const finish = useEffectEvent(async () => {
    const connection = await finishFrom(
      call,
      (await consent.launchLink?.()) ?? '',
    );
    if (connection)
      toast(
        t('workspaces.connections.connected', { name: remoteName(connection) }),
      );
  });
  // Android hands an app its first link again at later launches, when that answer is long spent.
  useEffect(() => void finish().catch(() => {}), []);
}
