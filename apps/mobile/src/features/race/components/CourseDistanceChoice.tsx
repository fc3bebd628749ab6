import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "../../../components/ChipGroup";
import { formatCourseDistance } from "../../../services/racing/raceText";

type Props<DistanceM> = {
    distancesM: readonly DistanceM[];
    value: DistanceM;
    onChange(distanceM: NoInfer<DistanceM>): void;
};

export function CourseDistanceChoice<DistanceM extends number>({ distancesM, ...props }: Props<DistanceM>): ReactNode {
    const { t } = useTranslation();
    const options = distancesM.map((value) => ({ value, label: formatCourseDistance(value) }));
    return <ChipGroup {...props} label={t("stats.distance")} options={options} layout="fill" />;
}
