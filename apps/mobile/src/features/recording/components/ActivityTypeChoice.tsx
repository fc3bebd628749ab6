import { ACTIVITY_TYPES, type ActivityType } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ACTIVITY_ICONS } from "../../../components/AppIcon";
import { ChipGroup } from "../../../components/ChipGroup";

type Props = { value: ActivityType; onChange(type: ActivityType): void };

export function ActivityTypeChoice(props: Props): ReactNode {
    const { t } = useTranslation();
    const options = ACTIVITY_TYPES.map((type) => ({
        value: type,
        label: t(`common.activityType.${type}`),
        icon: ACTIVITY_ICONS[type],
    }));
    return <ChipGroup {...props} label={t("recording.typeChoice")} options={options} layout="fill" />;
}
