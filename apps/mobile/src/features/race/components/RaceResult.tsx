import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { IconTile } from "../../../components/IconTile";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { Column, Row } from "../../../components/Stack";
import { useSavedActivityId } from "../../../hooks/racing/useSavedActivityId";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useRecording } from "../../../store/recording.store";
import { SPACING } from "../../../theme/tokens";
import { PostWinButton } from "../../community/components/PostWinButton";
import { FinishDialog } from "../../recording/components/FinishDialog";

type Props = {
    title: string;
    message: string;
    /** Null when this phone does not know the race's activity. */
    activityId: string | null;
    /** Null unless the athlete won. */
    win: { duelId: string | null; suggestedText: string } | null;
    /** The figures. */
    children?: ReactNode;
};

/** The screen of a race that is over. Its recording may still be running. */
export function RaceResult({ title, message, activityId, win, children }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const recording = useRecording();
    const [isFinishing, setIsFinishing] = useState(false);
    const closeDialog = (): void => setIsFinishing(false);
    const savedActivityId = useSavedActivityId(activityId);

    const footer =
        recording?.header.id === activityId ? (
            <>
                <AppText variant="caption" color="secondaryText" isCentered>
                    {t("race.stillRecording")}
                </AppText>
                <AppButton
                    label={t("recording.finish")}
                    icon="flag-checkered"
                    size="large"
                    onPress={() => setIsFinishing(true)}
                />
                {isFinishing && (
                    <FinishDialog
                        distanceM={recording.stats.distanceM}
                        onSaved={closeDialog}
                        onDiscarded={closeDialog}
                        onDismiss={closeDialog}
                    />
                )}
            </>
        ) : (
            <>
                {win && <PostWinButton {...win} activityId={savedActivityId} />}
                <Row gap="small">
                    {savedActivityId !== null && (
                        <AppButton
                            label={t("race.viewActivity")}
                            variant="outlined"
                            isFlexible
                            onPress={() => navigation.navigate("Activity", { activityId: savedActivityId })}
                        />
                    )}
                    <AppButton label={t("race.done")} variant="outlined" isFlexible onPress={navigation.goBack} />
                </Row>
            </>
        );
    return (
        <ScreenContainer footer={footer}>
            <Column gap="small" style={styles.verdict}>
                <IconTile icon={win ? "trophy" : "flag-checkered"} tone={win ? "primary" : "live"} size={72} />
                <AppText role="heading" variant="display" isCentered maxFontSizeMultiplier={1.3}>
                    {title}
                </AppText>
                <AppText color="secondaryText" isCentered>
                    {message}
                </AppText>
            </Column>
            {children}
        </ScreenContainer>
    );
}

const styles = StyleSheet.create({
    verdict: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingVertical: SPACING.gap },
});
