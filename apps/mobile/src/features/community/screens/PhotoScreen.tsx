import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useServices } from "../../../providers/servicesContext";

type Props = StaticScreenProps<{ photoKey: string }>;

/** Shows a whole photo, which the feed crops. */
export function PhotoScreen({ route }: Props): ReactNode {
    const { t } = useTranslation();
    const uri = useServices().api.getMediaUrl(route.params.photoKey);
    return (
        <ScreenContainer hasOwnScrolling>
            <Image
                accessible
                role="img"
                aria-label={t("community.photo")}
                source={{ uri }}
                resizeMode="contain"
                style={styles.photo}
            />
        </ScreenContainer>
    );
}

const styles = StyleSheet.create({ photo: { flex: 1 } });
