import { getRegionDefaults } from "@lapwing/core";
import { useMemo } from "react";
import { Formatter } from "../i18n/formatter";
import { useServices } from "../providers/servicesContext";
import { useOptionalProfile } from "../store/session.store";

const formatters = new Map<string, Formatter>();

export function useFormatter(): Formatter {
    const { locale } = useServices().adapters;
    const profileUnits = useOptionalProfile()?.units;
    return useMemo(() => {
        const units = profileUnits ?? getRegionDefaults(locale.getRegionCode()).units;
        const languageTag = locale.getLanguageTag();
        const cacheKey = `${languageTag} ${units}`;
        const formatter = formatters.get(cacheKey) ?? new Formatter(languageTag, units);
        formatters.set(cacheKey, formatter);
        return formatter;
    }, [locale, profileUnits]);
}
