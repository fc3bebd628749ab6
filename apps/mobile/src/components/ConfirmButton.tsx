import { useState, type ComponentProps, type ReactNode } from "react";
import { AppButton } from "./AppButton";
import { ConfirmDialog } from "./ConfirmDialog";

type Props = Omit<ComponentProps<typeof AppButton>, "onPress"> & {
    dialog: Omit<ComponentProps<typeof ConfirmDialog>, "isLoading" | "onConfirm" | "onDismiss">;
    onConfirm(): void;
};

/** A button that asks before it acts. */
export function ConfirmButton({ dialog, onConfirm, ...buttonProps }: Props): ReactNode {
    const [isConfirming, setIsConfirming] = useState(false);
    const confirmAction = (): void => {
        setIsConfirming(false);
        onConfirm();
    };
    return (
        <>
            <AppButton {...buttonProps} onPress={() => setIsConfirming(true)} />
            {isConfirming && (
                <ConfirmDialog {...dialog} onConfirm={confirmAction} onDismiss={() => setIsConfirming(false)} />
            )}
        </>
    );
}
