import {
    cutStretch,
    findStretchProblem,
    getDefaultStretch,
    MAX_SEGMENT_LENGTH_M,
    MAX_SEGMENT_NAME_LENGTH,
    MIN_SEGMENT_LENGTH_M,
    segmentFieldsSchema,
} from "@lapwing/core";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";
import { AppButton } from "../../../components/AppButton";
import { DiscardGuard } from "../../../components/DiscardGuard";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { Column } from "../../../components/Stack";
import { TextField } from "../../../components/TextField";
import type { ActivityDetail } from "../../../hooks/activities/useActivities";
import { useCreateSegment } from "../../../hooks/segments/useSegments";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useForm } from "../../../hooks/useForm";
import { useFormatter } from "../../../hooks/useFormatter";
import { joinQuantity } from "../../../i18n/formatter";
import { useOutboxEntry } from "../../../store/outbox.store";
import { StretchMap } from "./StretchMap";
import { StretchSlider } from "./StretchSlider";

/** Validation indexes the whole stretch, which is too slow for every frame of a drag. */
const VALIDATION_DELAY_MS = 250;

type Props = { activity: ActivityDetail };

export function SegmentForm({ activity: { id: activityId, spans, stats } }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const navigation = useAppNavigation();
    const isUploaded = useOutboxEntry(activityId) === undefined;
    const [stretch, setStretch] = useState(() => getDefaultStretch(stats.distanceM));
    const samples = useMemo(() => spans.flat(), [spans]);
    const stretchSamples = useMemo(() => cutStretch(samples, stretch), [samples, stretch]);
    const [validatedSamples] = useDebounce(stretchSamples, VALIDATION_DELAY_MS);
    const problem = useMemo(() => findStretchProblem(validatedSamples), [validatedSamples]);

    const createSegment = useCreateSegment();
    const segmentId = createSegment.data?.id;
    // Navigating from an effect lets `DiscardGuard` release the screen first.
    useEffect(() => {
        if (segmentId) navigation.replace("Segment", { segmentId });
    }, [segmentId, navigation]);

    const form = useForm({
        schema: segmentFieldsSchema,
        initialValues: { name: "" },
        errorMessages: { name: t("segments.invalidName", { maxLength: MAX_SEGMENT_NAME_LENGTH }) },
        onSubmit: ({ name }) => createSegment.mutateAsync({ body: { ...stretch, activityId, name } }),
    });
    const problemMessage =
        problem &&
        t(`segments.problems.${problem}`, {
            minLength: joinQuantity(formatter.formatLength(MIN_SEGMENT_LENGTH_M)),
            maxLength: joinQuantity(formatter.formatDistance(MAX_SEGMENT_LENGTH_M, 0)),
        });
    const blockingMessage = isUploaded ? problemMessage : t("segments.notUploaded");

    return (
        <ScreenContainer
            footer={
                <>
                    <NoticeBanner message={blockingMessage ?? form.submitError} />
                    <AppButton
                        label={t("segments.publish")}
                        icon="earth"
                        isDisabled={blockingMessage !== null}
                        isLoading={form.isSubmitting}
                        onPress={form.submit}
                    />
                </>
            }
        >
            <NoticeBanner tone="primary" icon="earth" message={t("segments.publicNotice")} />
            <TextField
                {...form.getFieldProps("name")}
                label={t("segments.name")}
                placeholder={t("segments.namePlaceholder")}
                returnKeyType="done"
            />
            <StretchMap samples={samples} stretchSamples={stretchSamples} />
            <Column gap="none">
                <StretchSlider
                    label={t("segments.stretchStart")}
                    value={stretch.startDistanceM}
                    maxValue={stats.distanceM}
                    onChange={(startDistanceM) =>
                        setStretch({ startDistanceM, endDistanceM: Math.max(startDistanceM, stretch.endDistanceM) })
                    }
                />
                <StretchSlider
                    label={t("segments.stretchEnd")}
                    value={stretch.endDistanceM}
                    maxValue={stats.distanceM}
                    onChange={(endDistanceM) =>
                        setStretch({ startDistanceM: Math.min(stretch.startDistanceM, endDistanceM), endDistanceM })
                    }
                />
            </Column>
            <DiscardGuard hasDraft={!segmentId && form.values.name.trim() !== ""} />
        </ScreenContainer>
    );
}
