import { useTranslation } from 'react-i18next';
import Row from '../../components/Row';
import Section from '../../components/Section';

const APPS = [
  ['obsidian', 'folder-open'],
  ['joplin', 'notebook-pen'],
  ['quipu', 'file-archive'],
] as const;

/** What to pick, for each app that people move in from. */
export default function OtherApps() {
  const { t } = useTranslation();
  return (
    <Section title={t('transfer.import.from')}>
      {APPS.map(([app, icon]) => (
        <Row
          key={app}
          icon={icon}
          title={t(`transfer.import.sources.${app}.name`)}
          detail={t(`transfer.import.sources.${app}.how`)}
        />
      ))}
    </Section>
  );
}
