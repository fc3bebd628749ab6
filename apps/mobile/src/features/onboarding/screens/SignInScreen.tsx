import { useState, type ReactNode } from "react";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useRecording } from "../../../store/recording.store";
import { LiveActivityCard } from "../../recording/components/LiveActivityCard";
import { WelcomeBanner } from "../components/WelcomeBanner";
import { CodeFormSection } from "../sections/CodeFormSection";
import { EmailFormSection } from "../sections/EmailFormSection";

export function SignInScreen(): ReactNode {
    const recording = useRecording();
    const [{ email, isCodeSent }, setRequest] = useState({ email: "", isCodeSent: false });
    return (
        <ScreenContainer>
            {recording ? <LiveActivityCard recording={recording} /> : <WelcomeBanner />}
            {isCodeSent ? (
                <CodeFormSection email={email} onChangeEmail={() => setRequest({ email, isCodeSent: false })} />
            ) : (
                <EmailFormSection
                    initialEmail={email}
                    onCodeSent={(sentEmail) => setRequest({ email: sentEmail, isCodeSent: true })}
                />
            )}
        </ScreenContainer>
    );
}
