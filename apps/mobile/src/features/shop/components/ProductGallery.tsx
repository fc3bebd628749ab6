import type { Product } from "@lapwing/core";
import { useRef, useState, type ComponentRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Column, Row } from "../../../components/Stack";
import { Touchable } from "../../../components/Touchable";
import { useLayoutWidth } from "../../../hooks/useLayoutWidth";
import { useColors } from "../../../theme/paperTheme";
import { CONTROL_HEIGHT, RADIUS } from "../../../theme/tokens";
import { ProductImage } from "./ProductImage";

type Props = { product: Product };

export function ProductGallery({ product: { name, imageKeys } }: Props): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const pager = useRef<ComponentRef<typeof ScrollView>>(null);
    const { width, onLayout } = useLayoutWidth();
    const [visibleIndex, setVisibleIndex] = useState(0);
    return (
        <Column gap="small">
            <View style={styles.frame} onLayout={onLayout}>
                <ScrollView
                    ref={pager}
                    tabIndex={0}
                    horizontal
                    pagingEnabled
                    showsHorizontalScrollIndicator={false}
                    scrollEventThrottle={50}
                    onScroll={({ nativeEvent }) => setVisibleIndex(Math.round(nativeEvent.contentOffset.x / width))}
                >
                    {imageKeys.map((imageKey, index) => (
                        <View key={index} style={{ width }}>
                            <ProductImage imageKey={imageKey} />
                        </View>
                    ))}
                </ScrollView>
            </View>
            {imageKeys.length > 1 && (
                <Row gap="tiny" isWrapping style={styles.thumbnails}>
                    {imageKeys.map((imageKey, index) => (
                        <Touchable
                            key={index}
                            role="radio"
                            aria-checked={index === visibleIndex}
                            aria-label={t("shop.picture", { name, number: index + 1, total: imageKeys.length })}
                            onPress={() => pager.current?.scrollTo({ x: index * width })}
                            style={[
                                styles.thumbnail,
                                { borderColor: colors[index === visibleIndex ? "primary" : "background"] },
                            ]}
                        >
                            <ProductImage imageKey={imageKey} size={CONTROL_HEIGHT.compact} />
                        </Touchable>
                    ))}
                </Row>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({
    frame: { aspectRatio: 1, borderRadius: RADIUS.card, overflow: "hidden" },
    thumbnails: { justifyContent: "center" },
    thumbnail: { padding: 2, borderWidth: 2, borderRadius: RADIUS.card },
});
