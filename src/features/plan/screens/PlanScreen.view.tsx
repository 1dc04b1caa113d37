import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Page, useWording } from '../../../components/common';
import { Button, Chip, Icon, Notice, Row, Text } from '../../../components/ui';
import { useDataset } from '../../../store/useDataset';
import { space } from '../../../theme';
import { shortVersion } from '../../../transit/dataset/version';
import { MODES, type Mode } from '../../../transit/model';
import { KeptJourneys } from '../../kept';
import { Form } from '../components/Form';
import { SavedRoutes } from '../components/SavedRoutes';

interface Props {
  form: ComponentProps<typeof Form>;
  modes: Mode[];
  onToggleMode(mode: Mode): void;
  onNearest(): void;
  onFind(): void;
}

export function PlanView({ form, modes, onToggleMode, onNearest, onFind }: Props) {
  const { t } = useWording();
  const dataset = useDataset();
  const sameStation = form.origin !== undefined && form.origin === form.destination;

  return (
    <Page contentContainerStyle={styles.column}>
      <KeptJourneys />
      <Row spread wrap>
        <Text type="title" role="heading">
          {t('plan.title')}
        </Text>
        <Chip
          label={t('nearest.title')}
          leading={<Icon glyph={faLocationCrosshairs} size={14} />}
          onPress={onNearest}
        />
      </Row>
      <Form {...form} />
      <Row wrap role="group" aria-label={t('plan.modes')}>
        {MODES.map(mode => (
          <Chip
            key={mode}
            grow
            role="checkbox"
            label={mode}
            selected={modes.includes(mode)}
            leading={modes.includes(mode) && <Icon glyph={faCheck} size={12} />}
            onPress={() => onToggleMode(mode)}
          />
        ))}
      </Row>
      {sameStation && <Notice text={t('plan.sameStation')} />}
      <Button label={t('plan.find')} disabled={sameStation} onPress={onFind} />
      <SavedRoutes now={form.now} />
      <Text type="caption" ink="quiet" centred>
        {t(dataset.estimated ? 'plan.offlineEstimated' : 'plan.offline', {
          version: shortVersion(dataset.version),
        })}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({
  // Tighter than other pages, so that Find route stays in view under two kept journeys.
  column: { gap: space.s, paddingHorizontal: space.m, paddingTop: space.s, paddingBottom: space.m },
});
