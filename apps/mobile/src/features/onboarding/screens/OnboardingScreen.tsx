import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { useLocationPermissionRequest } from "../../../hooks/location/useLocationPermission";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../providers/servicesContext";
import { useContacts } from "../../../store/contacts.store";
import { useProfile } from "../../../store/session.store";
import { ContactsEditor } from "../../contacts/components/ContactsEditor";
import { OnboardingStep, type StepName } from "../components/OnboardingStep";
import { NameStep } from "../sections/NameStep";

export function OnboardingScreen(): ReactNode {
    const { t } = useTranslation();
    const { preferences } = useServices();
    const hasContacts = useContacts().length > 0;
    const [step, setStep] = useState<StepName>(useProfile().displayName ? "foreground" : "name");
    const completeOnboarding = useAction(() => preferences.user.update({ hasCompletedOnboarding: true }));
    // The system offers "always" only after the foreground permission was granted.
    const requestPermission = useLocationPermissionRequest(({ level }) =>
        setStep(step === "foreground" && level === "foreground" ? "background" : "battery"),
    );

    switch (step) {
        case "name":
            return <NameStep onDone={() => setStep("foreground")} />;
        case "foreground":
        case "background":
            return (
                <OnboardingStep
                    step={step}
                    footer={
                        <>
                            <AppButton
                                label={t(`onboarding.${step}.allow`)}
                                isLoading={requestPermission.isPending}
                                onPress={() =>
                                    requestPermission.mutate(step === "background" ? "always" : "foreground")
                                }
                            />
                            <AppButton
                                label={t("onboarding.notNow")}
                                variant="text"
                                onPress={() => setStep("battery")}
                            />
                        </>
                    }
                />
            );
        case "battery":
            return (
                <OnboardingStep
                    step={step}
                    footer={<AppButton label={t("onboarding.battery.confirm")} onPress={() => setStep("contacts")} />}
                />
            );
        case "contacts":
            return (
                <OnboardingStep
                    step={step}
                    footer={
                        <AppButton
                            label={t(hasContacts ? "onboarding.contacts.done" : "onboarding.contacts.skip")}
                            variant={hasContacts ? "filled" : "text"}
                            onPress={completeOnboarding.mutate}
                        />
                    }
                >
                    <ContactsEditor />
                </OnboardingStep>
            );
    }
}
