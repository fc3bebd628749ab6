import type { ReactElement, ReactNode } from "react";
import { Portal } from "react-native-paper";
import { AlarmHost } from "../features/alarm/components/AlarmHost";
import { PushHost } from "../features/push/components/PushHost";
import { ResumePrompt } from "../features/recording/components/ResumePrompt";
import { SosHost } from "../features/sos/components/SosHost";
import { useAppStage } from "./useAppStage";

type Props = { children: ReactNode };

/** Holds what can appear over any screen. The alarm covers the screens' own sheets, and SOS covers the alarm. */
export function RootLayout({ children }: Props): ReactElement {
    const isReady = useAppStage() === "ready";
    return (
        <Portal.Host>
            <AlarmHost>
                <Portal.Host>
                    {children}
                    {isReady && <ResumePrompt />}
                    {isReady && <PushHost />}
                </Portal.Host>
            </AlarmHost>
            <SosHost />
        </Portal.Host>
    );
}
