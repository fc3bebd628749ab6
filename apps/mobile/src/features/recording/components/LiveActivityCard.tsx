import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ACTIVITY_ICONS } from "../../../components/AppIcon";
import { ContentCard } from "../../../components/ContentCard";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { StatRow } from "../../../components/StatTile";
import { useLiveFigures } from "../../../hooks/recording/useLiveFigures";
import type { RecordingSnapshot } from "../../../services/recording/ActiveRecording";
import { RecordingStateChip } from "./RecordingStateChip";
import { StorageFailureBanner } from "./StorageFailureBanner";

type Props = { recording: RecordingSnapshot; onPress?: () => void };

export function LiveActivityCard({ recording, onPress }: Props): ReactNode {
    const { t } = useTranslation();
    const { distance, time, avgSpeed } = useLiveFigures(recording);
    const { type } = recording.header;
    return (
        <ContentCard tone="live" onPress={onPress}>
            <ListRow
                leading={<IconTile icon={ACTIVITY_ICONS[type]} tone="live" />}
                title={t(`recording.inProgress.${type}`)}
                trailing={<RecordingStateChip recording={recording} />}
            />
            <StatRow stats={[distance, time, avgSpeed]} />
            <StorageFailureBanner recording={recording} />
        </ContentCard>
    );
}
