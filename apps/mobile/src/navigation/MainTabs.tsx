import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { NavigatorScreenParams, StaticScreenProps } from "@react-navigation/native";
import { AppHeader } from "../components/AppHeader";
import { AppIcon, type IconName } from "../components/AppIcon";
import { FeedScreen } from "../features/community/screens/FeedScreen";
import { HistoryScreen } from "../features/history/screens/HistoryScreen";
import { HomeScreen } from "../features/home/screens/HomeScreen";
import { ProfileScreen } from "../features/profile/screens/ProfileScreen";
import { RaceScreen } from "../features/race/screens/RaceScreen";
import { OpenShopButton } from "../features/shop/components/OpenShopButton";
import { SosButton } from "../features/sos/components/SosButton";
import { useColors } from "../theme/paperTheme";
import { FONTS } from "../theme/tokens";

const TAB_BAR_HEIGHT = 58;

type TabParams = Record<"Home" | "History" | "Race" | "Community" | "Profile", undefined>;

const TABS: { name: keyof TabParams; component: () => ReactNode; icon: IconName; headerRight?: () => ReactNode }[] = [
    { name: "Home", component: HomeScreen, icon: "home-variant", headerRight: () => <OpenShopButton /> },
    { name: "History", component: HistoryScreen, icon: "history" },
    { name: "Race", component: RaceScreen, icon: "flag-checkered" },
    { name: "Community", component: FeedScreen, icon: "account-group" },
    { name: "Profile", component: ProfileScreen, icon: "account-circle" },
];

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs(_props: StaticScreenProps<NavigatorScreenParams<TabParams> | undefined>): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    return (
        <Tabs.Navigator
            screenOptions={{
                header: ({ options }) => (
                    <AppHeader title={options.title ?? ""}>
                        {options.headerRight?.({ canGoBack: false })}
                        <SosButton />
                    </AppHeader>
                ),
                tabBarInactiveTintColor: colors.secondaryText,
                tabBarLabelPosition: "below-icon",
                tabBarAllowFontScaling: false,
                tabBarLabelStyle: {
                    fontFamily: FONTS.bold,
                    fontSize: 10,
                    lineHeight: 14,
                    marginHorizontal: -5,
                    maxWidth: 80,
                },
                tabBarStyle: { height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom },
            }}
        >
            {TABS.map(({ name, component, icon, headerRight }) => (
                <Tabs.Screen
                    key={name}
                    name={name}
                    component={component}
                    options={{
                        title: t(`common.tabs.${name}`),
                        headerRight,
                        tabBarIcon: ({ focused }) => (
                            <AppIcon name={icon} size={24} color={focused ? "primary" : "secondaryText"} />
                        ),
                    }}
                />
            ))}
        </Tabs.Navigator>
    );
}
