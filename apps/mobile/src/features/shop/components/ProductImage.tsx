import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { AppIcon } from "../../../components/AppIcon";
import { useServices } from "../../../providers/servicesContext";
import { useColors } from "../../../theme/paperTheme";
import { RADIUS } from "../../../theme/tokens";

/** Without a size, the picture fills the width and its parent rounds the corners. */
type Props = { imageKey: string; size?: number };

/** A square picture. An icon shows until it has loaded. */
export function ProductImage({ imageKey, size }: Props): ReactNode {
    const { api } = useServices();
    const backgroundColor = useColors().border;
    return (
        <View
            aria-hidden
            style={[styles.frame, { backgroundColor }, !!size && { width: size, borderRadius: RADIUS.control }]}
        >
            <AppIcon name="image-outline" color="secondaryText" />
            <Image source={{ uri: api.getMediaUrl(imageKey) }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { aspectRatio: 1, overflow: "hidden", alignItems: "center", justifyContent: "center" },
});
