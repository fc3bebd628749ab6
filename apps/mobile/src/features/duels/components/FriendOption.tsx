import type { Athlete } from "@lapwing/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppIcon } from "../../../components/AppIcon";
import { AthleteAvatar } from "../../../components/AthleteAvatar";
import { ListRow } from "../../../components/ListRow";
import { Touchable } from "../../../components/Touchable";
import { useColors } from "../../../theme/paperTheme";
import { RADIUS, SPACING } from "../../../theme/tokens";

type Props = { friend: Athlete; isSelected: boolean; onPress(): void };

export function FriendOption({ friend, isSelected, onPress }: Props): ReactNode {
    const colors = useColors();
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            onPress={onPress}
            style={[
                styles.option,
                { backgroundColor: colors.surface, borderColor: colors[isSelected ? "primary" : "border"] },
            ]}
        >
            <ListRow
                leading={<AthleteAvatar athlete={friend} />}
                title={friend.displayName}
                trailing={
                    isSelected ? (
                        <AppIcon name="check-circle" color="primary" />
                    ) : (
                        <AppIcon name="circle-outline" color="secondaryText" />
                    )
                }
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    option: {
        borderWidth: 1,
        borderRadius: RADIUS.card,
        paddingHorizontal: SPACING.gap,
        paddingVertical: SPACING.tiny,
    },
});
