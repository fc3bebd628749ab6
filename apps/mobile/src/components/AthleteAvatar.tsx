import type { Athlete } from "@lapwing/core";
import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useServices } from "../providers/servicesContext";
import { useColors } from "../theme/paperTheme";
import { RADIUS } from "../theme/tokens";
import { AppText } from "./AppText";

type Props = { athlete: Athlete; size?: number };

function getInitials(name: string): string {
    return name
        .split(/\s+/, 2)
        .map(([firstCharacter]) => firstCharacter)
        .join("")
        .toUpperCase();
}

export function AthleteAvatar({ athlete, size = 40 }: Props): ReactNode {
    const { api } = useServices();
    return (
        <View
            aria-hidden
            style={[styles.avatar, { width: size, height: size, backgroundColor: useColors().primaryTint }]}
        >
            <AppText
                variant="cardTitle"
                color="primary"
                allowFontScaling={false}
                style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
            >
                {getInitials(athlete.displayName)}
            </AppText>
            {athlete.avatarKey !== null && (
                <Image source={{ uri: api.getMediaUrl(athlete.avatarKey) }} style={StyleSheet.absoluteFill} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: { borderRadius: RADIUS.pill, overflow: "hidden", alignItems: "center", justifyContent: "center" },
});
