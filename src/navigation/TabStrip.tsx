import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../components/Badge';
import { Icon, type IconShape } from '../components/icons/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { colors, size, space } from '../theme/tokens';
import type { TabParams } from './params';

const ICONS: Record<keyof TabParams, IconShape> = {
  Today: Sun,
  Schedule: CalendarDays,
  GoalsAndMessages: Target,
  Roster: Users,
  Teams: Shield,
  Messages: MessageCircle,
  Settings,
};

export function TabStrip({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const title = t(`navigation.tabs.${name}`);
          const count = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
          const selected = index === state.index;
          const color = selected ? 'mint' : 'secondary';
          const open = () => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-selected={selected}
              aria-label={count > 0 ? t('navigation.withNews', { title, count }) : title}
              onPress={open}
              style={styles.tab}
            >
              <View>
                <Icon icon={ICONS[name]} color={color} size={size.tabIcon} />
                <View style={styles.badge}>
                  <Badge count={count} />
                </View>
              </View>
              <Text capped variant="small" color={color} align="center">
                {title}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.page, borderTopWidth: 1, borderTopColor: colors.borderStrong },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.content, alignSelf: 'center' },
  // A tab is as wide as its label needs, so that the longest fits a small phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 72,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
  },
  badge: {
    position: 'absolute',
    top: -space.xs,
    left: size.tabIcon - space.sm,
    width: size.target,
    alignItems: 'flex-start',
  },
});
