import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ParseKeys } from "i18next";
import { i18n } from "../i18n/i18n";

/** Declares a stack screen. Its route's parameters are inferred from the component's `StaticScreenProps`. */
export function defineScreen<Screen>(
    screen: Screen,
    titleKey: ParseKeys,
    options?: NativeStackNavigationOptions,
): { screen: Screen; options: NativeStackNavigationOptions } {
    return { screen, options: { title: i18n.t(titleKey), ...options } };
}
