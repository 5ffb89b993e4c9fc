import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Scale from 'lucide-react-native/icons/scale';
import Sprout from 'lucide-react-native/icons/sprout';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Icon, type IconShape } from '@/ui/icon';
import { useRoom } from '@/ui/layout';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { OnboardingScreen } from '../onboarding/onboarding-screen';
import { sceneLayout } from './scene';
import { useSeason } from './standing';

const TABS: Record<string, { label: string; icon: IconShape }> = {
  index: { label: 'Garden', icon: Sprout },
  yields: { label: 'Yields', icon: Scale },
  seasons: { label: 'Seasons', icon: CalendarRange },
  varieties: { label: 'Varieties', icon: BookOpen },
};

const NAMES = Object.keys(TABS);

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderColor: colors.rule },
  bottom: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { flex: 1, gap: space.md, paddingTop: space.lg, borderRightWidth: 1 },
  tab: { alignItems: 'center', minWidth: 72, paddingVertical: 6 },
  shared: { flex: 1 },
  roomy: { paddingHorizontal: space.lg },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.round },
  current: { backgroundColor: colors.leafWash },
}));

/** Along the bottom of a phone, and down the side of anything wider. With very large text it keeps to its icons. */
function TabBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { wide, cramped } = useRoom();
  const safeArea = wide
    ? { paddingTop: insets.top + space.lg, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom };
  return (
    <View role="navigation">
      <View role="tablist" style={[styles.bar, wide ? styles.rail : styles.bottom, safeArea]}>
        {state.routes.map((route, index) => {
          const tab = TABS[route.name];
          const current = index === state.index;
          const tone = current ? 'leaf' : 'muted';
          return (
            tab && (
              <Touchable
                // A route's key changes when its tab is first drawn, which would drop a press under way.
                key={route.name}
                role="tab"
                label={tab.label}
                aria-selected={current}
                onPress={() => navigateToTab(route.key)}
                style={[styles.tab, wide ? styles.roomy : styles.shared]}
              >
                <View style={[styles.pill, current && styles.current]}>
                  <Icon shape={tab.icon} tone={tone} size={cramped ? 30 : 22} />
                </View>
                {!cramped && (
                  <Text variant="small" tone={tone}>
                    {tab.label}
                  </Text>
                )}
              </Touchable>
            )
          );
        })}
      </View>
    </View>
  );
}

const DRAW_NEXT_TAB_MS = 60;

function SeasonTabs(): ReactElement {
  const { wide } = useRoom();
  // The tabs behind are drawn one by one while the grower looks at the first, so that a tap only uncovers one.
  const [drawn, setDrawn] = useState(0);
  useEffect(() => {
    if (drawn === NAMES.length - 1) return;
    const timer = setTimeout(() => setDrawn(drawn + 1), DRAW_NEXT_TAB_MS);
    return () => clearTimeout(timer);
  }, [drawn]);
  return (
    <Tabs
      screenLayout={sceneLayout}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
    >
      {NAMES.map((name, index) => (
        <Tabs.Screen key={name} name={name} options={{ lazy: index > drawn }} />
      ))}
    </Tabs>
  );
}

export function TabsLayout(): ReactElement {
  return useSeason() ? <SeasonTabs /> : <OnboardingScreen />;
}
