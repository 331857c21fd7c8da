import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useOverlay } from '../../context/OverlayContext';
import { goTo } from '../../navigation/go';
import type { Sensor } from '../../platform/ports/capture';

const accessKey = (sensor: Sensor) => ['access', sensor];

/** What the system allows, read again on each return to the app, as from its settings. */
export function useAccess(sensor: Sensor) {
  const { permissions } = useAdapters();
  const { data } = useQuery({
    queryKey: accessKey(sensor),
    queryFn: () => permissions.check(sensor),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
  return data ?? 'unasked';
}

/** Gives the reason that a sensor can't be used, and what to do about it. */
export function useWhyOff() {
  const { t } = useTranslation();
  const onPhone = Boolean(useAdapters().permissions.openSettings);
  return useCallback(
    (sensor: Sensor, access: 'denied' | 'unsupported') =>
      access === 'unsupported'
        ? t(`media.unsupported.${sensor}`)
        : `${t(`media.denied.${sensor}`)} ${t(onPhone ? 'media.allowOnPhone' : 'media.allowInBrowser')}`,
    [onPhone, t],
  );
}

/** Asks for a sensor. If it can't be had, it says why, offers the settings and gives false. */
export function useObtain() {
  const { t } = useTranslation();
  const { permissions } = useAdapters();
  const { confirm } = useOverlay();
  const client = useQueryClient();
  const whyOff = useWhyOff();
  return useCallback(
    async (sensor: Sensor, known?: 'denied') => {
      const access = known ?? (await permissions.request(sensor));
      client.setQueryData(accessKey(sensor), access);
      if (access === 'granted') return true;
      const openSettings: (() => unknown) | null =
        permissions.openSettings ??
        (sensor === 'camera' ? null : () => goTo('Dictation'));
      const wanted = await confirm({
        title: t(`media.off.${sensor}`),
        message: whyOff(sensor, access),
        confirm: t(openSettings ? 'media.openSettings' : 'common.done'),
      });
      if (wanted) await openSettings?.();
      return false;
    },
    [client, confirm, permissions, t, whyOff],
  );
}
