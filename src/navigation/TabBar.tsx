import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, View } from 'react-native';
import { useWording } from '../components/common';
import { Icon, Text, Touch } from '../components/ui';
import { size, space, themedStyles } from '../theme';
import type { TabParams } from './types';

const TABS = {
  Plan: { glyph: faRoute, label: 'plan.tab' },
  Timetable: { glyph: faClock, label: 'timetable.title' },
  Map: { glyph: faMap, label: 'map.tab' },
  Saved: { glyph: faBookmark, label: 'saved.title' },
} as const;

// iOS has no trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Unlike the library's bar, this one grows with the rider's text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useWording();
  const styles = useStyles();

  function press(index: number) {
    const { key, name } = state.routes[index];
    // The open tab's list listens for this, and returns to its top.
    const { defaultPrevented } = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (index !== state.index && !defaultPrevented) navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const { glyph, label } = TABS[name as keyof TabParams];
        const ink = index === state.index ? 'accent' : 'quiet';
        return (
          <Touch
            key={key}
            role={TAB_ROLE}
            aria-selected={index === state.index}
            style={styles.tab}
            onPress={() => press(index)}
          >
            <Icon glyph={glyph} ink={ink} size={20} />
            <Text type="tab" ink={ink}>
              {t(label)}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  tab: {
    flexGrow: 1,
    minWidth: size.bar,
    minHeight: size.bar,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
  },
}));
