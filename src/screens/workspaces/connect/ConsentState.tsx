import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import { explain } from '../../../locales/explain';
import type { useConsent } from './useConsent';

interface Props {
  consent: ReturnType<typeof useConsent>;
}

export default function ConsentState({
  consent: { awaited, cancel, error },
}: Props) {
  const { t } = useTranslation();
  if (error) return <Banner kind="error" message={explain(error)} />;
  return (
    awaited && (
      <Banner
        icon="external-link"
        message={t('workspaces.connect.waiting', {
          name: t(`workspaces.provider.${awaited}`),
        })}
        action={{ label: t('common.cancel'), onPress: cancel }}
      />
    )
  );
}
