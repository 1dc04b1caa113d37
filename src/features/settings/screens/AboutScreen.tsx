import { Page, StackScreen, useWording } from '../../../components/common';
import { Card, Stack, Text } from '../../../components/ui';
import { services } from '../../../services';
import { useDataset } from '../../../store/useDataset';

export function AboutScreen() {
  const { t, language } = useWording();
  const dataset = useDataset();
  return (
    <StackScreen title={t('settings.about')}>
      <Page tabIndex={0}>
        <Card>
          <Stack>
            <Text type="title" ink="accent">
              Sambung
            </Text>
            <Text type="caption" ink="quiet">
              {t('settings.version', { version: services().device.appVersion })}
            </Text>
          </Stack>
          <Text>{t('settings.tagline')}</Text>
          <Text>{t('settings.independent')}</Text>
        </Card>
        <Card title={t('settings.privacy')}>
          <Text>{t('settings.privacyText')}</Text>
        </Card>
        <Card title={t('settings.credit')}>
          {dataset.file.credit.map((line, i) => (
            <Text key={i}>{line[language]}</Text>
          ))}
          <Text>{t('settings.assets')}</Text>
        </Card>
      </Page>
    </StackScreen>
  );
}
