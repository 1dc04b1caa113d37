import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { Page, StackScreen, useWording } from '../../../components/common';
import { Card, Choices, LinkCard } from '../../../components/ui';
import { i18n, LANGUAGES } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { THEME_CHOICES, useSettings } from '../../../store/useSettings';
import { FeedbackLink } from '../../feedback';
import { MapCacheCard } from '../../map';
import { DataCard } from '../../updates';
import { ExtraTime } from '../components/ExtraTime';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t, language } = useWording();
  const theme = useSettings(settings => settings.theme);
  return (
    <StackScreen title={t('settings.title')}>
      <Page>
        <Card title={t('settings.theme')}>
          <Choices
            label={t('settings.theme')}
            options={THEME_CHOICES.map(value => ({ value, label: t(`settings.${value}`) }))}
            value={theme}
            onChange={value => useSettings.update(() => ({ theme: value }))}
          />
        </Card>
        <Card title={t('settings.language')}>
          <Choices
            label={t('settings.language')}
            options={LANGUAGES.map(lng => ({ value: lng, label: i18n.t('settings.languageName', { lng }) }))}
            value={language}
            onChange={value => useSettings.update(() => ({ language: value }))}
          />
        </Card>
        <Card title={t('settings.extraTime')}>
          <ExtraTime />
        </Card>
        <DataCard />
        <MapCacheCard />
        <FeedbackLink onPress={() => navigation.navigate('Feedback')} />
        <LinkCard
          glyph={faCircleInfo}
          title={t('settings.about')}
          onPress={() => navigation.navigate('About')}
        />
      </Page>
    </StackScreen>
  );
}
