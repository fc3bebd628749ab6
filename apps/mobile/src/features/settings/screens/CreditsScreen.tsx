import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { ScreenContainer } from "../../../components/ScreenContainer";

const CREDITS = [
    { name: "maps", icon: "map-outline" },
    { name: "emergencyNumbers", icon: "phone-outline" },
    { name: "typeface", icon: "format-font" },
    { name: "icons", icon: "shape-outline" },
] as const;

export function CreditsScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <ScreenContainer>
            {CREDITS.map(({ name, icon }) => (
                <ContentCard key={name}>
                    <ListRow icon={icon} title={t(`settings.credits.${name}.title`)} />
                    <AppText color="secondaryText" selectable>
                        {t(`settings.credits.${name}.text`)}
                    </AppText>
                </ContentCard>
            ))}
        </ScreenContainer>
    );
}
