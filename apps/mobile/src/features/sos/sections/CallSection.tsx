import { EMERGENCY_SERVICES, getCountryName, getEmergencyNumbers, resolveEmergencyCountry } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { ListRow } from "../../../components/ListRow";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { Column, Row } from "../../../components/Stack";
import { useAction } from "../../../hooks/useAction";
import { useNow } from "../../../hooks/useNow";
import { useServices } from "../../../providers/servicesContext";
import { useCountryOverride, useSosFix } from "../../../store/safety.store";
import { AlternativeCallButton, PrimaryCallButton, ServiceCallButton } from "../components/CallButtons";
import { EmergencyCountryPicker } from "../components/EmergencyCountryPicker";
import { formatAge } from "../formatAge";

export function CallSection(): ReactNode {
    const { t } = useTranslation();
    const { dialer, locale } = useServices().adapters;
    const [pickedCountryCode, setPickedCountryCode] = useState<string | null>(null);
    const [isPicking, setIsPicking] = useState(false);
    const dialNumber = useAction((number: string) => dialer.dialNumber(number), { isErrorHandled: true });
    const fix = useSosFix();
    const nowMs = useNow();
    const { countryCode, source, alternatives } = resolveEmergencyCountry({
        pickedCountryCode,
        override: useCountryOverride(),
        fix,
        regionCode: locale.getRegionCode(),
        nowMs,
    });
    const numbers = getEmergencyNumbers(countryCode);
    const otherServices = EMERGENCY_SERVICES.flatMap((service) => {
        const number = numbers[service];
        return number && number !== numbers.general && service !== numbers.primaryService ? [{ service, number }] : [];
    });
    return (
        <Column gap="small">
            <PrimaryCallButton
                number={numbers.primary}
                service={t(`sos.services.${numbers.primaryService}`)}
                onDial={dialNumber.mutate}
            />
            {dialNumber.isError && (
                <NoticeBanner tone="danger" message={t("sos.dialFailure", { number: dialNumber.variables })} />
            )}
            <ListRow
                title={countryCode ? getCountryName(countryCode) : t("sos.country.unknown")}
                subtitle={t(`sos.country.source.${source}`, { age: formatAge(fix?.t ?? nowMs, nowMs) })}
                trailing={
                    <AppButton
                        label={t("sos.country.change")}
                        accessibilityLabel={t("sos.country.changeLabel")}
                        variant="outlined"
                        size="compact"
                        onPress={() => setIsPicking(true)}
                    />
                }
            />
            {alternatives.map((alternative) => (
                <AlternativeCallButton
                    key={alternative.countryCode}
                    number={getEmergencyNumbers(alternative.countryCode).primary}
                    service={t(`sos.country.alternative.${alternative.reason}`, {
                        country: getCountryName(alternative.countryCode),
                    })}
                    onDial={dialNumber.mutate}
                />
            ))}
            {otherServices.length > 0 && (
                <Row gap="small" isWrapping>
                    {otherServices.map(({ service, number }) => (
                        <ServiceCallButton
                            key={service}
                            number={number}
                            service={t(`sos.services.${service}`)}
                            onDial={dialNumber.mutate}
                        />
                    ))}
                </Row>
            )}
            {isPicking && (
                <EmergencyCountryPicker
                    title={t("sos.country.pickerTitle")}
                    onPick={setPickedCountryCode}
                    onClose={() => setIsPicking(false)}
                />
            )}
        </Column>
    );
}
