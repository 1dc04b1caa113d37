import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../theme';
import { IconButton } from '../ui';
import { TopBar } from './TopBar';
import { useWording } from './useWording';

type Props = ComponentProps<typeof TopBar> & { children: ReactNode };

/** The frame of a tab: its title on the left, and Settings on the right. */
export function TabScreen({ children, ...bar }: Props) {
  const { t } = useWording();
  const navigation = useNavigation();
  const settings = (
    <IconButton label={t('settings.title')} glyph={faGear} onPress={() => navigation.navigate('Settings')} />
  );
  return (
    <View style={useStyles().page}>
      <TopBar {...bar} trailing={settings} />
      {children}
    </View>
  );
}

/** The frame of a screen above the tabs. Given `onClose` it is a modal, with a cross in place of Back. */
export function StackScreen({ children, onClose, ...bar }: Props & { onClose?(): void }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const leave = onClose
    ? { label: t('common.close'), glyph: faXmark, onPress: onClose }
    : { label: t('common.back'), glyph: faChevronLeft, onPress: () => navigation.goBack() };
  return (
    <View style={[useStyles().page, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <TopBar {...bar} leading={<IconButton ink="text" {...leave} />} />
      {children}
    </View>
  );
}

/** A screen's scrolling column of cards. */
export function Page(props: ScrollViewProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useStyles().column} {...props} />
  );
}

const useStyles = themedStyles(colours => ({
  page: { flex: 1, backgroundColor: colours.page },
  column: { flexGrow: 1, gap: space.s + space.xs, padding: space.m },
}));
