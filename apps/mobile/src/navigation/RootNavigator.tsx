import { createStaticNavigation, DefaultTheme } from "@react-navigation/native";
import { createNativeStackNavigator, type NativeStackHeaderProps } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useTheme } from "react-native-paper";
import { AppHeader } from "../components/AppHeader";
import { OnboardingScreen } from "../features/onboarding/screens/OnboardingScreen";
import { SignInScreen } from "../features/onboarding/screens/SignInScreen";
import { SosButton } from "../features/sos/components/SosButton";
import { useServices } from "../providers/servicesContext";
import { useColors } from "../theme/paperTheme";
import { defineScreen } from "./defineScreen";
import { MainTabs } from "./MainTabs";
import { RootLayout } from "./RootLayout";
import { activityScreens } from "./screens/activityScreens";
import { alarmScreens } from "./screens/alarmScreens";
import { challengeScreens } from "./screens/challengeScreens";
import { communityScreens } from "./screens/communityScreens";
import { eventScreens } from "./screens/eventScreens";
import { progressScreens } from "./screens/progressScreens";
import { raceScreens } from "./screens/raceScreens";
import { recordingScreens } from "./screens/recordingScreens";
import { safetyScreens } from "./screens/safetyScreens";
import { segmentScreens } from "./screens/segmentScreens";
import { settingsScreens } from "./screens/settingsScreens";
import { shopScreens } from "./screens/shopScreens";
import { useAppStage } from "./useAppStage";

const useIsSignedOut = (): boolean => useAppStage() === "signedOut";
const useIsOnboarding = (): boolean => useAppStage() === "onboarding";
const useIsReady = (): boolean => useAppStage() === "ready";

function renderHeader({ options, back, navigation }: NativeStackHeaderProps): ReactNode {
    return (
        <AppHeader title={options.title ?? ""} onBack={back && navigation.goBack}>
            {options.headerRight?.({ canGoBack: Boolean(back) })}
        </AppHeader>
    );
}

const rootStack = createNativeStackNavigator({
    screenOptions: { header: renderHeader },
    layout: ({ children }) => <RootLayout>{children}</RootLayout>,
    groups: {
        SignedOut: {
            if: useIsSignedOut,
            screens: { SignIn: defineScreen(SignInScreen, "common.appName", { headerRight: () => <SosButton /> }) },
        },
        Onboarding: { if: useIsOnboarding, screens: { Onboarding: defineScreen(OnboardingScreen, "common.appName") } },
        Ready: {
            if: useIsReady,
            screens: {
                Tabs: { screen: MainTabs, options: { headerShown: false } },
                ...recordingScreens,
                ...activityScreens,
                ...safetyScreens,
                ...shopScreens,
                ...challengeScreens,
                ...progressScreens,
                ...raceScreens,
                ...segmentScreens,
                ...eventScreens,
                ...communityScreens,
                ...alarmScreens,
                ...settingsScreens,
            },
        },
    },
});

type RootStack = typeof rootStack;

declare module "@react-navigation/core" {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads the route types from here.
    interface RootNavigator extends RootStack {}
}

const Navigation = createStaticNavigation(rootStack);

export function RootNavigator(): ReactNode {
    const { linkPrefixes } = useServices().adapters.system;
    const { primary, background, surface, text, border, live } = useColors();
    const theme = {
        ...DefaultTheme,
        dark: useTheme().dark,
        colors: { primary, background, card: surface, text, border, notification: live },
    };
    return (
        <Navigation
            theme={theme}
            linking={{ enabled: linkPrefixes.length > 0, prefixes: linkPrefixes, config: { initialRouteName: "Tabs" } }}
        />
    );
}
