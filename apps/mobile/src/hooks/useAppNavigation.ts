import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

type RootParams = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

/** Returns the navigation object with the root stack's actions, such as `replace` and `popTo`. */
export function useAppNavigation(): NativeStackNavigationProp<RootParams> {
    return useNavigation();
}
