import { Page, showToast, StackScreen, useWording } from '../../../components/common';
import { Dialog } from '../../../components/modals';
import { Text } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/types';
import { services } from '../../../services';
import type { Locator } from '../../../services/location';
import { setLocatedOrigin } from '../../../store/usePlanForm';
import { useFinder } from '../hooks/useFinder';
import { Failure, Locating, Results } from './NearestScreen.view';

export function NearestScreen({ navigation }: ScreenProps<'Nearest'>) {
  const { t } = useWording();
  const { state, find } = useFinder();

  function startFrom(stationId: string) {
    setLocatedOrigin(stationId);
    navigation.goBack();
  }

  const openSettings: Locator['openSettings'] = failure =>
    services()
      .locator.openSettings(failure)
      .catch(() => showToast({ text: t(`nearest.${failure}Text`), tone: 'error' }));

  function content() {
    if (state === 'starting') return null;
    if (state === 'locating') return <Locating />;
    if (state === 'explaining') {
      const decline = { label: t('nearest.notNow'), onPress: () => navigation.goBack() };
      return (
        <Dialog
          title={t('nearest.askTitle')}
          confirm={{ label: t('nearest.agree'), onPress: find }}
          dismiss={services().locator.canDeclineRationale ? decline : undefined}
        >
          <Text ink="label">{t('nearest.askText')}</Text>
        </Dialog>
      );
    }
    if (typeof state === 'string') {
      return <Failure failure={state} onRetry={find} onOpenSettings={openSettings} />;
    }
    return (
      <Results
        nearby={state}
        onUseAsOrigin={startFrom}
        onViewTimetable={stationId => navigation.navigate('StationTimetable', { stationId })}
      />
    );
  }

  return (
    <StackScreen title={t('nearest.title')}>
      <Page>{content()}</Page>
    </StackScreen>
  );
}
