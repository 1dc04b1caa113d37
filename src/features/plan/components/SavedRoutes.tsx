import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { memo } from 'react';
import { View } from 'react-native';
import { useWording } from '../../../components/common';
import { Card, IconTile, Text, Touch } from '../../../components/ui';
import { useDataset } from '../../../store/useDataset';
import { useSettings } from '../../../store/useSettings';
import { space, themedStyles } from '../../../theme';
import { COUNTDOWN_MINUTES } from '../../../transit/progress';
import { dayOf, type Minute } from '../../../transit/clock';
import { plan } from '../../../transit/planner';
import { useBookmarks, useOpenSaved, type Bookmark } from '../../saved';

const SHOWN = 3;

function SavedRoute({ bookmark, now, first }: { bookmark: Bookmark; now: Minute; first: boolean }) {
  const wording = useWording();
  const { t } = wording;
  const styles = useStyles();
  const open = useOpenSaved();
  const extra = useSettings(settings => settings.extraMinutes);
  const [next] = plan(useDataset(), { ...bookmark, kind: 'depart', at: now, extra });
  const ends = wording.ends(bookmark);
  const back = wording.ends({ originId: bookmark.destinationId, destinationId: bookmark.originId });

  function howSoon(): string {
    if (!next) return t('plan.noRoute');
    if (next.legs.length === 0) return t('journey.onFoot');
    const minutes = next.depart - now;
    return minutes < COUNTDOWN_MINUTES
      ? wording.countdown(minutes)
      : wording.relativeDate(dayOf(next.depart), dayOf(now));
  }

  return (
    <View style={[styles.row, !first && styles.divided]}>
      <Touch style={styles.route} onPress={() => open(bookmark)}>
        <View style={styles.names}>
          <Text type="label">{bookmark.label}</Text>
          {bookmark.label !== ends && (
            <Text type="caption" ink="quiet">
              {ends}
            </Text>
          )}
        </View>
        <View style={styles.departure}>
          {next && (
            <Text type="value" tabular>
              {wording.time(next.depart)}
            </Text>
          )}
          <Text type="caption" ink="quiet">
            {howSoon()}
          </Text>
        </View>
      </Touch>
      <Touch
        aria-label={t('plan.wayBack', { route: back })}
        style={styles.back}
        onPress={() => open(bookmark, { back: true })}
      >
        <IconTile glyph={faRightLeft} />
      </Touch>
    </View>
  );
}

/** The saved routes that were used last, each with its next departure. */
export const SavedRoutes = memo(({ now }: { now: Minute }) => {
  const { t } = useWording();
  const styles = useStyles();
  const shown = useBookmarks(state => state.bookmarks)
    .filter(useDataset().hasEnds)
    .sort((a, b) => Date.parse(b.lastUsedAt) - Date.parse(a.lastUsedAt))
    .slice(0, SHOWN);
  if (shown.length === 0) return null;
  return (
    <>
      <Text type="caption" ink="label" role="heading" style={styles.heading}>
        {t('plan.saved')}
      </Text>
      <Card style={styles.card}>
        {shown.map((bookmark, i) => (
          <SavedRoute key={bookmark.id} bookmark={bookmark} now={now} first={i === 0} />
        ))}
      </Card>
    </>
  );
});

const useStyles = themedStyles(colours => ({
  heading: { marginTop: space.s },
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: space.s + space.xs },
  row: { flexDirection: 'row', gap: space.xs },
  divided: { borderTopWidth: 1, borderColor: colours.border },
  route: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-start',
    columnGap: space.s,
    paddingVertical: space.s,
  },
  names: { flexGrow: 1, flexBasis: '62%' },
  departure: { alignItems: 'flex-end' },
  back: { alignItems: 'flex-end' },
}));
